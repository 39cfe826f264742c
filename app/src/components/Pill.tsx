import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, TINTS, useTheme, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label?: string;
  tone?: Tone;
  children?: ReactNode;
}

/** A header's small round button. */
export function Pill({ icon, label, tone = 'accent', children, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...rest} style={layout.centre}>
      <View style={[styles.pill, { backgroundColor: colors[TINTS[tone]] }]}>
        <Icon name={icon} size={16} color={tone} />
        {label !== undefined && (
          <Text variant="control" weight="600" color={tone} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: radius.round,
  },
});
