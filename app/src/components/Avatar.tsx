import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, radius, useTheme } from '../constants/theme';
import { initials } from '../utils/format';
import { Text } from './Text';

export function Avatar({ name, size }: { name: string; size: 32 | 44 }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        layout.centre,
        {
          width: size,
          height: size,
          borderRadius: radius.round,
          backgroundColor: colors.accentTint,
        },
      ]}
    >
      <Text
        variant={size === 32 ? 'small' : 'cardTitle'}
        weight="600"
        color="accent"
        allowFontScaling={false}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
