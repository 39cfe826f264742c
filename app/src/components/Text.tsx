import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fontFamily, typography, useTheme, type ColorName } from '../constants/theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  align?: 'center' | 'right';
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        typography[variant],
        { fontFamily, color: colors[color] },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}
