import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, TINTS, useFills, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'secondary', icon }: Props): ReactElement {
  const fills = useFills();
  return (
    <View style={[layout.tightRow, styles.badge, fills[TINTS[tone]]]}>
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
