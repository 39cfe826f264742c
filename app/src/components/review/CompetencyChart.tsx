import type { AttemptDigest, Competency } from '@bedside/contract';
import { memo, startTransition, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space, useTheme } from '../../constants/theme';
import { scoreOf } from '../../utils/comparison';
import { Card } from '../Card';
import { Text } from '../Text';
import { IconButton } from '../Touchable';
import { Bars, TOP_MARK, VALUE_ROOM, type BarsProps } from './Bars';

/** Up to this many attempts stand side by side. More get a row of bars for each competency. */
const MOST_GROUPED = 3;
const MOST_IN_A_ROW = 12;
const SCALE_ROOM = 18;
const HEIGHT = { grouped: 140, row: 36 };

interface Props {
  attempts: AttemptDigest[];
  before: AttemptDigest;
  after: AttemptDigest;
}

/** The rules at 0, 5 and 10, behind the grouped bars. */
function Scale(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scale}>
      {[TOP_MARK, TOP_MARK / 2, 0].map((mark) => (
        <View key={mark} style={styles.step}>
          <Text
            variant="small"
            color="secondary"
            allowFontScaling={false}
            style={[styles.groupName, { width: SCALE_ROOM }]}
          >
            {mark}
          </Text>
          <View
            style={[styles.rule, { backgroundColor: mark === 0 ? colors.border : colors.divider }]}
          />
        </View>
      ))}
    </View>
  );
}

export const CompetencyChart = memo(function CompetencyChart({
  attempts,
  before,
  after,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [end, setEnd] = useState(Math.max(attempts.indexOf(after) + 1, MOST_IN_A_ROW));
  const shown = attempts.slice(Math.max(end - MOST_IN_A_ROW, 0), end);
  const competencies = after.scores.map(({ competency }) => competency);
  const grouped = attempts.length <= MOST_GROUPED;

  const barsFor = (competency: Competency): BarsProps['bars'] =>
    shown.map((attempt) => ({
      value: scoreOf(attempt, competency),
      color: attempt === after ? 'accent' : attempt === before ? 'outline' : 'quietBar',
    }));

  const inWords = (competency: Competency): string =>
    t('compare.chartRow', {
      competency: t(`competency.${competency}`),
      scores: shown
        .map((attempt) =>
          t('compare.chartScore', { number: attempt.number, score: scoreOf(attempt, competency) }),
        )
        .join(', '),
    });

  const groupWidth = Math.min(width / competencies.length - space.md, 26 * shown.length);

  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="cardTitle" heading={2}>
          {t('compare.chart')}
        </Text>
        <Text variant="small" color="secondary">
          {t('compare.outOfTen')}
        </Text>
      </View>
      <View
        onLayout={({ nativeEvent }) => startTransition(() => setWidth(nativeEvent.layout.width))}
        style={grouped ? [styles.groups, { marginLeft: SCALE_ROOM }] : styles.rows}
      >
        {grouped && <Scale />}
        {width > 0 &&
          competencies.map((competency, order) => (
            <View
              key={competency}
              accessible
              role="img"
              aria-label={inWords(competency)}
              style={grouped && [layout.fill, styles.group]}
            >
              {!grouped && (
                <Text variant="caption" weight="600">
                  {t(`competency.${competency}`)}
                </Text>
              )}
              <Bars
                key={end}
                order={order}
                bars={barsFor(competency)}
                width={grouped ? groupWidth : width}
                height={grouped ? HEIGHT.grouped : HEIGHT.row}
                widest={grouped ? 22 : 28}
              />
              {grouped && (
                <Text
                  variant="small"
                  color="secondary"

                  allowFontScaling={false}
                  style={styles.groupName}
                >
                  {t(`competencyShort.${competency}`)}
                </Text>
              )}
            </View>
          ))}
      </View>
      {!grouped && (
        <View aria-hidden>
          <View style={styles.groups}>
            {shown.map(({ id, number }) => (
              <Text
                key={id}
                variant="small"
                weight="600"
                color="secondary"
                align="center"
                allowFontScaling={false}
                style={layout.fill}
              >
                {number}
              </Text>
            ))}
          </View>
          <Text variant="small" color="secondary" align="center">
            {t('compare.attemptColumn')}
          </Text>
        </View>
      )}
      {attempts.length > MOST_IN_A_ROW && (
        <View style={layout.spread}>
          <IconButton
            icon="chevronLeft"
            label={t('compare.earlierAttempts')}
            disabled={end <= MOST_IN_A_ROW}
            onPress={() => setEnd(Math.max(end - MOST_IN_A_ROW, MOST_IN_A_ROW))}
          />
          <Text variant="caption" color="secondary">
            {t('compare.chartRange', {
              first: shown[0]?.number ?? 0,
              last: shown.at(-1)?.number ?? 0,
            })}
          </Text>
          <IconButton
            icon="chevronRight"
            label={t('compare.laterAttempts')}
            disabled={end >= attempts.length}
            onPress={() => setEnd(Math.min(end + MOST_IN_A_ROW, attempts.length))}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  groups: { flexDirection: 'row' },
  scale: {
    position: 'absolute',
    top: VALUE_ROOM - 8,
    left: -SCALE_ROOM,
    right: 0,
    height: HEIGHT.grouped + 16,
    justifyContent: 'space-between',
  },
  step: { flexDirection: 'row', alignItems: 'center' },
  rule: { flex: 1, height: 1 },
  rows: { gap: space.md },
  group: { alignItems: 'center', gap: 6 },
  groupName: { fontSize: 11, letterSpacing: -0.4 },
});
