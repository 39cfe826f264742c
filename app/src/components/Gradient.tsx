import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from '../constants/theme';

/** Fills its parent, behind the parent's other children. */
export function Gradient({
  name,
  borderRadius,
}: {
  name: keyof Theme['gradients'];
  borderRadius: number;
}): ReactElement {
  return (
    <LinearGradient
      colors={useTheme().gradients[name]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
