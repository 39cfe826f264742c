import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../constants/theme';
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
  const backgroundColor = useTheme().colors[color];
  return (
    <View style={styles.bars}>
      {LEVELS.map((level, index) => (
        <View
          key={level}
          style={[
            styles.bar,
            { backgroundColor, height: 5 + 3 * index, opacity: index < difficulty ? 1 : 0.25 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
});
