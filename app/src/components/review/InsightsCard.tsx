import type { Insights } from '@bedside/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { layout, space, useTheme } from '../../constants/theme';

import { Panel } from '../Card';
import { Text } from '../Text';

const SPARK = { width: 46, height: 30, inset: 3, top: 10 };
const TOPICS_SHOWN = 3;

function Sparkline({ scores }: { scores: number[] }): ReactElement {
  const { colors } = useTheme();
  const { width, height, inset, top } = SPARK;
  const floor = height - inset;
  const points = scores.map((score, index) => ({
    x:
      scores.length === 1 ? width / 2 : inset + (index * (width - 2 * inset)) / (scores.length - 1),
    y: floor - (score / top) * (floor - inset),
  }));
  const latest = points.at(-1);
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={floor} y2={floor} stroke={colors.track} />
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.brand}
        strokeWidth={1.75}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {latest && <Circle cx={latest.x} cy={latest.y} r={2.75} fill={colors.accent} />}
    </Svg>
  );
}

export const InsightsCard = memo(function InsightsCard({
  insights,
}: {
  insights: Insights;
}): ReactElement | null {
  const { t } = useTranslation();
  const { trends, missedTopics } = insights;
  const count = trends[0]?.scores.length ?? 0;
  if (count === 0) return null;
  return (
    <Panel style={styles.panel}>
      <View style={styles.part}>
        <View style={layout.spread}>
          <Text variant="cardTitle" heading={2}>
            {t('history.trends')}
          </Text>
          <Text variant="small" color="secondary">
            {t('history.trendsOver', { count })}
          </Text>
        </View>
        <View style={styles.trends}>
          {trends.map(({ competency, scores }) => (
            <View
              key={competency}
              accessible
              role="img"
              aria-label={t('history.trendLabel', {
                competency: t(`competency.${competency}`),
                scores: scores.join(', '),
              })}
              style={layout.centre}
            >
              <Sparkline scores={scores} />
              <Text weight="600">{scores.at(-1)}</Text>
              <Text variant="small" color="secondary" maxFontSizeMultiplier={1.1}>
                {t(`competencyShort.${competency}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {missedTopics.length > 0 && (
        <View role="group" aria-label={t('history.missedTopics')} style={styles.part}>
          <Text variant="label" color="secondary">
            {t('history.missedTopics')}
          </Text>
          {missedTopics.slice(0, TOPICS_SHOWN).map((topic) => (
            <View key={topic.name} style={layout.spread}>
              <Text variant="control" style={layout.fill}>
                {topic.name}
              </Text>
              <Text variant="caption" weight="500" color="warning">
                {t('history.missedTopic', topic)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { marginTop: space.sm },
  part: { gap: space.sm, paddingVertical: space.md },
  trends: { flexDirection: 'row', justifyContent: 'space-between' },
});
