import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout, radius, themedStyles, useTheme } from '../constants/theme';

interface RingProps {
  percent: number;
  size: number;
  children: ReactNode;
}

export function Ring({ percent, size, children }: RingProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const strokeWidth = Math.round(size / 12);
  const r = (size - strokeWidth) / 2;
  const circle = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * r;
  return (
    <View style={[layout.centre, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface BarProps {
  value: number;
  max: number;
}

export function Bar({ value, max }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.track, styles.filled, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

/** A bar cut into one piece for each step. */
export function Segments({ value, max }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.segments}>
      {Array.from({ length: max }, (_, index) => (
        <View key={index} style={[styles.track, styles.segment, index < value && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.track },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  filled: { backgroundColor: colors.brand },
  segments: { flexDirection: 'row', gap: 3, marginHorizontal: 20, marginBottom: 10 },
  segment: { flex: 1, height: 4 },
}));
