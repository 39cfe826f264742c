import type { Attempt, DecisionDraft } from '@bedside/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { LIST_PROPS } from '../listProps';
import { layout } from '../../constants/theme';
import { speakerName, timeline, type Moment } from '../../utils/attempt';
import { dotted } from '../../utils/format';
import { PatientCard } from '../attempt/PatientCard';
import { Card, Section, SectionLabel } from '../Card';
import { ExamMoment, HintMoment, MessageMoment } from '../consultation/Moments';
import { Notice } from '../Notice';
import { roundEntries, RoundRow, type RoundEntry } from '../results/RoundRow';
import { Labelled } from './Point';

type Entry = Exclude<Moment, { kind: 'order' }> | RoundEntry;

function DecisionCard({
  title,
  decision,
}: {
  title: string;
  decision: DecisionDraft;
}): ReactElement {
  const { t } = useTranslation();
  const parts = [
    [t('decision.diagnosis'), dotted(decision.diagnosisText, decision.diagnosisCode)],
    [t('decision.differentials'), decision.differentials.filter(Boolean).join('\n')],
    [t('decision.plan'), decision.plan],
  ] as const;
  return (
    <Section title={title}>
      <Card>
        {parts.map(
          ([label, text]) =>
            text !== '' && (
              <Labelled key={label} label={label}>
                {text}
              </Labelled>
            ),
        )}
      </Card>
    </Section>
  );
}

/** Everything in an attempt, in the order that it happened, with nothing to press but the images. */
export function Replay({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTranslation();
  const speaker = speakerName(attempt.case);
  const decision = attempt.decision ?? attempt.draft;
  const entries = useMemo(
    () =>
      timeline(attempt).flatMap((moment): Entry[] =>
        moment.kind === 'order' ? roundEntries(moment.order, moment.round) : [moment],
      ),
    [attempt],
  );

  function draw(entry: Entry): ReactElement {
    switch (entry.kind) {
      case 'message':
        return <MessageMoment message={entry.message} speaker={speaker} />;
      case 'exam':
        return <ExamMoment exam={entry.exam} />;
      case 'hint':
        return <HintMoment hint={entry.hint} />;
      default:
        return <RoundRow entry={entry} />;
    }
  }

  return (
    <FlatList
      {...LIST_PROPS}
      role="log"
      aria-live="off"
      aria-label={t('scorecard.transcript')}
      tabIndex={0}
      data={entries}
      renderItem={({ item }) => draw(item)}
      contentContainerStyle={layout.list}
      ListHeaderComponent={
        <View style={layout.stack}>
          {attempt.status === 'abandoned' && <Notice icon="ban" message={t('replay.abandoned')} />}
          <View>
            <PatientCard briefing={attempt.case} />
            <SectionLabel title={t('consultation.title')} />
          </View>
        </View>
      }
      ListFooterComponent={
        decision && (
          <DecisionCard
            title={t(attempt.decision ? 'replay.decision' : 'replay.draft')}
            decision={decision}
          />
        )
      }
    />
  );
}
