import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fontFamily, typography, useInks, type ColorName } from '../constants/theme';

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
  const inks = useInks();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        inks[color],
        weight && styles[weight],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { fontFamily },
  '400': { fontWeight: '400' },
  '500': { fontWeight: '500' },
  '600': { fontWeight: '600' },
  '700': { fontWeight: '700' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
