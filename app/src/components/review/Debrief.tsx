import type { Attempt, ScoredScorecard } from '@bedside/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/routes';
import { Panel, Section } from '../Card';
import { Row } from '../Row';
import { LongBody } from '../Screen';
import { HintsUsed, Reasoning, Rubric, Teaching } from './Lessons';
import { MissedExams, MissedFindings, MissedTests, UnnecessaryTests } from './Misses';
import { Competencies, Overall } from './ScoreSummary';

function NextCase({ id, title }: NonNullable<ScoredScorecard['nextCase']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Section title={t('scorecard.nextCase')}>
      <Panel>
        <Row
          icon="play"
          title={title}
          subtitle={t('scorecard.nextCaseHelp')}
          onPress={() => navigation.navigate('Briefing', { caseId: id })}
        />
      </Panel>
    </Section>
  );
}

export function Debrief({
  attempt,
  card,
}: {
  attempt: Attempt;
  card: ScoredScorecard;
}): ReactElement {
  return (
    <LongBody>
      <Overall card={card} />
      <Competencies scores={card.scores} />
      <MissedFindings card={card} />
      <MissedExams card={card} />
      <MissedTests card={card} />
      <UnnecessaryTests card={card} />
      <Rubric card={card} />
      <Reasoning card={card} />
      <Teaching card={card} />
      <HintsUsed card={card} pool={attempt.case.hintPool} />
      {card.nextCase && <NextCase {...card.nextCase} />}
    </LongBody>
  );
}
