import type { DiagnosisVerdict, Score, ScoredScorecard } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space, type Tone } from '../../constants/theme';
import { Badge } from '../Badge';
import { Card, Panel, Section } from '../Card';
import type { IconName } from '../Icon';
import { Bar, Ring } from '../Progress';
import { Text } from '../Text';

const VERDICTS: Record<DiagnosisVerdict, { tone: Tone; icon: IconName }> = {
  correct: { tone: 'success', icon: 'check' },
  differential: { tone: 'warning', icon: 'circleDashed' },
  wrong: { tone: 'error', icon: 'x' },
};

export function VerdictBadge({ verdict }: { verdict: DiagnosisVerdict }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...VERDICTS[verdict]} label={t(`scorecard.verdict.${verdict}`)} />;
}

export function Overall({ card }: { card: ScoredScorecard }): ReactElement {
  const { t } = useTranslation();
  const total = (part: 'score' | 'max'): number =>
    card.scores.reduce((sum, each) => sum + each[part], 0);
  return (
    <Card style={styles.overall}>
      <View accessible role="img" aria-label={t('scorecard.overall', { value: card.overall })}>
        <Ring percent={card.overall} size={100}>
          <Text variant="title" allowFontScaling={false}>
            {card.overall}
            <Text weight="600" allowFontScaling={false}>
              %
            </Text>
          </Text>
        </Ring>
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="label" color="secondary">
          {t('scorecard.correctDiagnosis')}
        </Text>
        <Text variant="figure">{card.diagnosis.title}</Text>
        <View style={[layout.wrap, styles.verdict]}>
          <VerdictBadge verdict={card.verdict} />
          <Text variant="caption" color="secondary">
            {t('scorecard.marks', { score: total('score'), max: total('max') })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function Competencies({ scores }: { scores: Score[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scorecard.byCompetency')}>
      <Panel>
        {scores.map(({ competency, score, max, rationale }) => (
          <View
            key={competency}
            role="group"
            aria-label={t(`competency.${competency}`)}
            style={styles.competency}
          >
            <View style={layout.spread}>
              <Text weight="600">{t(`competency.${competency}`)}</Text>
              <Text weight="600">
                {score}
                <Text
                  variant="caption"
                  color="secondary"
                >{` ${t('scorecard.outOf', { max })}`}</Text>
              </Text>
            </View>
            <Bar value={score} max={max} />
            <Text variant="caption" color="secondary">
              {rationale}
            </Text>
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  overall: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  verdict: { marginTop: 2 },
  competency: { gap: 6, paddingVertical: 14 },
});
