import type { ScoredScorecard } from '@bedside/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Section } from '../Card';
import { ResultBody } from '../results/ResultCard';
import { Row } from '../Row';
import { Labelled, Point } from './Point';

export interface DebriefProps {
  card: ScoredScorecard;
}

export function MissedFindings({ card: { findings, missedFindings } }: DebriefProps): ReactElement {
  const { t } = useTranslation();
  const count = missedFindings.length;
  return (
    <Section
      title={t('scorecard.missedFindings')}
      aside={t('scorecard.ratio', { count, total: count + findings.length })}
    >
      <Panel>
        {count === 0 && (
          <Row icon="circleCheck" tone="success" title={t('scorecard.noMissedFindings')} />
        )}
        {missedFindings.map(({ id, label, why, question, answer }, index) => (
          <Point
            key={id}
            icon="searchX"
            tone="warning"
            title={label}
            subtitle={why}
            startsOpen={index === 0}
          >
            <Labelled label={t('scorecard.couldAsk')}>
              {t('scorecard.quote', { text: question })}
            </Labelled>
            <Labelled label={t('scorecard.wouldSay')}>
              {t('scorecard.quote', { text: answer })}
            </Labelled>
          </Point>
        ))}
      </Panel>
    </Section>
  );
}

export function MissedExams({ card: { missedExams } }: DebriefProps): ReactElement | null {
  const { t } = useTranslation();
  if (missedExams.length === 0) return null;
  return (
    <Section title={t('scorecard.missedExams')}>
      <Panel>
        {missedExams.map(({ id, name, why, finding }) => (
          <Point key={id} icon="stethoscope" tone="warning" title={name} subtitle={why}>
            <Labelled label={t('scorecard.wouldShow')}>{finding}</Labelled>
          </Point>
        ))}
      </Panel>
    </Section>
  );
}

export function MissedTests({ card: { missedTests } }: DebriefProps): ReactElement | null {
  const { t } = useTranslation();
  if (missedTests.length === 0) return null;
  return (
    <Section title={t('scorecard.missedTests')}>
      <Panel>
        {missedTests.map(({ id, name, why, result }) => (
          <Point key={id} icon="testTube" tone="warning" title={name} subtitle={why}>
            <Labelled label={t('scorecard.wouldShow')}>
              <ResultBody result={result} />
            </Labelled>
          </Point>
        ))}
      </Panel>
    </Section>
  );
}

export function UnnecessaryTests({ card: { unnecessaryTests } }: DebriefProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('scorecard.unnecessaryTests')}>
      <Panel>
        {unnecessaryTests.length === 0 && (
          <Row icon="circleCheck" tone="success" title={t('scorecard.noUnnecessaryTests')} />
        )}
        {unnecessaryTests.map(({ id, name, why }) => (
          <Row key={id} icon="flaskConical" tone="secondary" title={name} subtitle={why} />
        ))}
      </Panel>
    </Section>
  );
}
