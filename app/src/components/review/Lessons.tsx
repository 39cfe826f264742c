import type { ScoredScorecard } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../constants/theme';
import { Badge } from '../Badge';
import { Card, Panel, Section } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import type { DebriefProps } from './Misses';
import { Point } from './Point';

export function Rubric({
  card: { planActions, harmfulActions, modelPlan },
}: DebriefProps): ReactElement {
  const { t } = useTranslation();
  const done = planActions.filter(({ quote }) => quote !== null).length;
  return (
    <Section
      title={t('scorecard.plan')}
      aside={t('scorecard.ratio', { count: done, total: planActions.length })}
    >
      <Panel>
        {harmfulActions.map(({ id, label, why, penalty, quote }) => (
          <Row
            key={id}
            icon="triangleAlert"
            tone="error"
            title={label}
            subtitle={`${t('scorecard.quote', { text: quote })}\n${t('scorecard.harmful', { count: penalty })}. ${why}`}
          />
        ))}
        {planActions.map(({ id, label, quote }) =>
          quote === null ? (
            <Row
              key={id}
              icon="circleDashed"
              tone="secondary"
              title={label}
              subtitle={t('scorecard.planMissing')}
            />
          ) : (
            <Row
              key={id}
              icon="check"
              tone="success"
              title={label}
              subtitle={t('scorecard.youWrote', { text: quote })}
            />
          ),
        )}
        <Point icon="clipboardCheck" title={t('scorecard.modelPlan')}>
          <Text selectable>{modelPlan}</Text>
        </Point>
      </Panel>
    </Section>
  );
}

function EvidenceMark({ had }: { had: boolean }): ReactElement {
  return (
    <Icon
      name={had ? 'circleCheck' : 'circleDashed'}
      size={14}
      color={had ? 'accent' : 'secondary'}
    />
  );
}

function EvidenceColumn({
  side,
  evidence,
}: {
  side: 'for' | 'against';
  evidence: ScoredScorecard['reasoning'][number]['for'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (evidence.length === 0) return null;
  return (
    <View style={[layout.fill, layout.stack]}>
      <Text variant="label" color={side === 'for' ? 'success' : 'error'}>
        {t(`scorecard.${side}`)}
      </Text>
      {evidence.map(({ text, had }) => (
        <View key={text} style={styles.evidence}>
          <View
            accessible
            role="img"
            aria-label={t(had ? 'scorecard.had' : 'scorecard.hadNot')}
            style={styles.mark}
          >
            <EvidenceMark had={had} />
          </View>
          <Text variant="caption" color={had ? 'text' : 'secondary'} style={layout.fill}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Reasoning({ card }: DebriefProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scorecard.reasoning')}>
      <Panel>
        <View aria-hidden style={[layout.wrap, styles.legend]}>
          {[true, false].map((had) => (
            <View key={String(had)} style={layout.tightRow}>
              <EvidenceMark had={had} />
              <Text variant="small" color="secondary">
                {t(had ? 'scorecard.had' : 'scorecard.hadNot')}
              </Text>
            </View>
          ))}
        </View>
        {card.reasoning.map((row, index) => (
          <View key={row.diagnosis} style={styles.rival}>
            <View style={layout.spread}>
              <Text variant="cardTitle" heading={3} style={layout.shrink}>
                {row.diagnosis}
              </Text>
              {index === 0 && <Badge tone="success" label={t('scorecard.answer')} />}
            </View>
            <View style={styles.columns}>
              <EvidenceColumn side="for" evidence={row.for} />
              <EvidenceColumn side="against" evidence={row.against} />
            </View>
          </View>
        ))}
      </Panel>
    </Section>
  );
}

export function Teaching({ card }: DebriefProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scorecard.teaching')}>
      <Card>
        <Text selectable>{card.teaching}</Text>
      </Card>
    </Section>
  );
}

export function HintsUsed({
  card: { hints },
  pool,
}: DebriefProps & { pool: number }): ReactElement {
  const { t } = useTranslation();
  const used = hints.reduce((sum, { cost }) => sum + cost, 0);
  return (
    <Section title={t('scorecard.hints')}>
      <Panel>
        <Row
          icon="lightbulb"
          tone="warning"
          title={t('scorecard.hintPoints', { used, pool })}
          trailing={<Badge tone="accent" label={t('scorecard.noScoreEffect')} />}
        />
        {hints.map(({ position, name, text, target, followed }) => (
          <View key={position} style={styles.hint}>
            <Text weight="500">{name}</Text>
            <Text variant="caption" color="secondary">
              {text}
            </Text>
            {target !== null && (
              <Text variant="caption" weight="500" color={followed ? 'success' : 'warning'}>
                {t(followed ? 'scorecard.followed' : 'scorecard.notFollowed', { target })}
              </Text>
            )}
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  rival: { gap: 10, paddingVertical: 14 },
  columns: { flexDirection: 'row', gap: space.md },
  evidence: { flexDirection: 'row', gap: 6 },
  mark: { paddingTop: 2 },
  legend: { columnGap: space.lg, paddingVertical: space.md },
  hint: { gap: space.xs, paddingVertical: space.md },
});
