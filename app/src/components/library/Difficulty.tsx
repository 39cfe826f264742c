import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFills, type ColorName } from '../../constants/theme';
import { t } from '../../localization';

const LEVELS = ['easy', 'moderate', 'hard'] as const;

export function difficultyName(difficulty: number): string {
  return t(`library.difficulty.${LEVELS[difficulty - 1] ?? 'hard'}`);
}

export function DifficultyBars({
  difficulty,
  color = 'secondary',
}: {
  difficulty: number;
  color?: ColorName;
}): ReactElement {
  const fill = useFills()[color];
  return (
    <View style={styles.bars}>
      {LEVELS.map((level, index) => (
        <View
          key={level}
          style={[styles.bar, styles[level], fill, index >= difficulty && styles.faint]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  easy: { height: 5 },
  moderate: { height: 8 },
  hard: { height: 11 },
  faint: { opacity: 0.25 },
});
