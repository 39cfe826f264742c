import type { AttemptDigest } from '@bedside/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, space, themedStyles, type Tone } from '../../constants/theme';
import { changesByArea, measures, type ChangeKind, type Verdict } from '../../utils/comparison';
import { clockTime, signed } from '../../utils/format';
import { Badge } from '../Badge';
import { Card, Panel, Section } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { VerdictBadge } from './ScoreSummary';

export interface PairProps {
  before: AttemptDigest;
  after: AttemptDigest;
}

const VERDICT_TONES: Record<Verdict, Tone> = {
  better: 'success',
  worse: 'error',
  neutral: 'secondary',
};

const KINDS: Record<ChangeKind, { tone: Tone; icon: IconName }> = {
  gained: { tone: 'success', icon: 'arrowUp' },
  stopped: { tone: 'success', icon: 'check' },
  lost: { tone: 'error', icon: 'arrowDown' },
  started: { tone: 'error', icon: 'triangleAlert' },
  stillMissed: { tone: 'warning', icon: 'searchX' },
  repeated: { tone: 'warning', icon: 'triangleAlert' },
  added: { tone: 'secondary', icon: 'plus' },
  dropped: { tone: 'secondary', icon: 'x' },
};

export function DifferencesTable({ before, after }: PairProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const headings = [
    t('compare.attemptColumn'),
    before.number,
    after.number,
    t('compare.changeColumn'),
  ];
  const columns = [layout.fill, styles.figure, styles.figure, styles.change];
  return (
    <Section title={t('compare.differences')}>
      <Card role="table" aria-label={t('compare.differences')} style={styles.table}>
        <View role="row" style={styles.row}>
          {headings.map((heading, index) => (
            <Text
              key={index}
              role="columnheader"
              variant="small"
              color="secondary"
              align={index > 0 ? 'right' : undefined}
              style={columns[index]}
            >
              {heading}
            </Text>
          ))}
        </View>
        {measures(before, after).map((measure) => {
          const write = measure.name === 'time' ? clockTime : String;
          return (
            <View key={measure.name} role="row" style={[styles.row, styles.ruled]}>
              <Text role="rowheader" variant="control" style={layout.fill}>
                {t(`compare.measure.${measure.name}`)}
              </Text>
              <Text role="cell" color="secondary" align="right" style={styles.figure}>
                {write(measure.before)}
              </Text>
              <Text role="cell" weight="600" align="right" style={styles.figure}>
                {write(measure.after)}
              </Text>
              <View role="cell" style={styles.change}>
                <Badge
                  tone={VERDICT_TONES[measure.verdict]}
                  label={signed(measure.after - measure.before, write)}
                />
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

export function AreaChanges({ before, after }: PairProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {changesByArea(before, after).map(({ area, changes }) => (
        <Section key={area} title={t(`compare.area.${area}`)}>
          <Panel>
            {changes.map(({ kind, items }) => (
              <View
                key={kind}
                role="group"
                aria-label={t(`compare.kind.${kind}`)}
                style={styles.group}
              >
                <View style={layout.tightRow}>
                  <Icon name={KINDS[kind].icon} size={14} color={KINDS[kind].tone} />
                  <Text variant="label" color={KINDS[kind].tone}>
                    {t(`compare.kind.${kind}`)}
                  </Text>
                </View>
                {items.map((item) => (
                  <Text key={item}>{item}</Text>
                ))}
              </View>
            ))}
          </Panel>
        </Section>
      ))}
    </>
  );
}

function SideBySide({
  title,
  before,
  after,
  children,
}: PairProps & { title: string; children(attempt: AttemptDigest): ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card style={styles.sides}>
        {[before, after].map((attempt) => (
          <View key={attempt.id} style={styles.side}>
            <Text variant="label" color="secondary">
              {t('common.attempt', { number: attempt.number })}
            </Text>
            {children(attempt)}
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function DiagnosesGiven(pair: PairProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SideBySide title={t('competency.diagnosis')} {...pair}>
      {({ diagnosisText, verdict }) => (
        <>
          <Text weight="500">{diagnosisText}</Text>
          <VerdictBadge verdict={verdict} />
        </>
      )}
    </SideBySide>
  );
}

export function HintsTaken(pair: PairProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SideBySide title={t('compare.hints')} {...pair}>
      {({ hints }) =>
        hints.length === 0 ? (
          <Text color="secondary">{t('compare.noHints')}</Text>
        ) : (
          hints.map(({ name, followed }, index) => (
            <Text key={index}>{followed ? t('compare.hintFollowed', { name }) : name}</Text>
          ))
        )
      }
    </SideBySide>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: { gap: 0, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 38 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  figure: { minWidth: 48 },
  change: { minWidth: 66, alignItems: 'flex-end' },
  group: { gap: space.xs, paddingVertical: space.md },
  sides: { flexDirection: 'row' },
  side: { flex: 1, alignItems: 'flex-start', gap: 6 },
}));
