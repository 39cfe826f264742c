import type { AttemptDigest } from '@bedside/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, useNarrow, useTheme } from '../../constants/theme';
import { dotted, longDate, shortDate } from '../../utils/format';
import { Badge } from '../Badge';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Tick } from '../Toggles';

interface Props {
  attempts: AttemptDigest[];
  before: AttemptDigest;
  after: AttemptDigest;
  onChange(firstId: string, secondId: string): void;
}

/** The two attempts under comparison. With more to choose from, each opens a list. */
export function PairPicker({ attempts, before, after, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const narrow = useNarrow();
  const [replacing, setReplacing] = useState<AttemptDigest>();
  const kept = replacing === before ? after : before;
  const change = after.overall - before.overall;

  return (
    <View style={styles.pair}>
      {[before, after].map((attempt) => (
        <ListCard
          key={attempt.id}
          aria-label={t('compare.change', { number: attempt.number, overall: attempt.overall })}
          onPress={() => setReplacing(attempt)}
          style={styles.card}
        >
          <View style={layout.tightRow}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: attempt === after ? colors.accent : colors.outline },
              ]}
            />
            <Text variant="caption" weight="600" numberOfLines={1} style={layout.fill}>
              {t('common.attempt', { number: attempt.number })}
              <Text variant="caption" color="secondary">
                {!narrow && `  ${shortDate(attempt.committedAt)}`}
              </Text>
            </Text>
            <Icon name="chevronDown" size={14} />
          </View>
          <View style={[layout.wrap, styles.score]}>
            <Text variant="headline" color={attempt === after ? 'text' : 'secondary'}>
              {t('common.percent', { value: attempt.overall })}
            </Text>
            {attempt === after && change !== 0 && (
              <Badge
                tone={change > 0 ? 'success' : 'error'}
                icon={change > 0 ? 'arrowUp' : 'arrowDown'}
                label={t('compare.points', { count: Math.abs(change) })}
              />
            )}
          </View>
        </ListCard>
      ))}
      {replacing && (
        <Sheet title={t('compare.choose')} onClose={() => setReplacing(undefined)}>
          {[...attempts].reverse().map((attempt) => (
            <Row
              key={attempt.id}
              role="radio"
              aria-checked={attempt === replacing}
              disabled={attempt === kept}
              title={t('common.attempt', { number: attempt.number })}
              subtitle={dotted(
                t('common.percent', { value: attempt.overall }),
                longDate(attempt.committedAt),
                attempt === kept && t('compare.alreadyChosen'),
              )}
              trailing={attempt === kept ? null : <Tick round checked={attempt === replacing} />}
              onPress={() => {
                setReplacing(undefined);
                onChange(kept.id, attempt.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  card: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: space.xs,
    marginBottom: 0,
    paddingRight: space.sm,
    borderRadius: radius.panel,
  },
  swatch: { width: 10, height: 10, marginRight: 2, borderRadius: 3 },
  score: { gap: 6 },
});
