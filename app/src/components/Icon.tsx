import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as icons from '../constants/icons';
import { layout, radius, TINTS, useTheme, type ColorName, type Tone } from '../constants/theme';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'secondary',
}: IconProps): ReactElement {
  const Glyph = icons[name];
  return <Glyph size={size} color={useTheme().colors[color]} style={styles.glyph} aria-hidden />;
});

interface TileProps {
  name: IconName;
  tone?: Tone;
  size?: 32 | 40 | 48 | 80;
  round?: boolean;
  solid?: boolean;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 40,
  round,
  solid,
}: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        layout.centre,
        {
          width: size,
          height: size,
          borderRadius: round ? radius.round : size * 0.28,
          backgroundColor: colors[solid ? tone : TINTS[tone]],
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={solid ? 'onAccent' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0, position: 'relative' } });
