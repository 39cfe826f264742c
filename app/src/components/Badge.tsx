import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, TINTS, useTheme, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'secondary', icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.tightRow, styles.badge, { backgroundColor: colors[TINTS[tone]] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="small" weight="500" color={tone} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
