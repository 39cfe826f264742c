import type { Attempt, Briefing } from '@bedside/contract';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { LIST_PROPS } from '../listProps';
import { space } from '../../constants/theme';
import { useOnline } from '../../store/connection';
import { nextToSend, type QueuedQuestion } from '../../store/messageQueue';
import { speakerName, timeline, type Moment } from '../../utils/attempt';
import { PatientCard } from '../attempt/PatientCard';
import { Text } from '../Text';
import { Arrival } from './Arrival';
import { ExamMoment, HintMoment, MessageMoment } from './Moments';
import { UnsentBubble } from './UnsentBubble';

type Entry = Moment | { kind: 'unsent'; key: string; question: QueuedQuestion };

/** The attempt's parts, so that a change to any other part does not redraw the list. */
interface Props extends Pick<Attempt, 'messages' | 'exams' | 'hints'> {
  briefing: Briefing;
  unsent: QueuedQuestion[];
  onExamine(): void;
}

/** The briefing heads the conversation, so that the vitals are always a scroll away. */
const Opening = memo(function Opening({ briefing }: { briefing: Briefing }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <PatientCard briefing={briefing} />
      <Text variant="caption" color="secondary" align="center" style={styles.opening}>
        {t('consultation.begin')}
      </Text>
    </View>
  );
});

export const Conversation = memo(function Conversation({
  briefing,
  messages,
  exams,
  hints,
  unsent,
  onExamine,
}: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Entry>>(null);
  const online = useOnline();
  const latestReply = messages.at(-1)?.id;
  const [replyOnOpening] = useState(latestReply);
  const speaker = speakerName(briefing);
  const sendingId = online ? nextToSend(unsent)?.id : undefined;

  // Newest first, since an inverted list stays at its newest entry as the keyboard comes and goes.
  const entries = useMemo(
    () =>
      [
        ...timeline({ messages, exams, hints, orders: [] }),
        ...unsent.map((question): Entry => ({ kind: 'unsent', key: question.id, question })),
      ].reverse(),
    [messages, exams, hints, unsent],
  );

  const newestKey = entries[0]?.key;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestKey]);

  function draw(entry: Entry): ReactElement | null {
    switch (entry.kind) {
      case 'message': {
        const moment = (
          <MessageMoment message={entry.message} speaker={speaker} onExamine={onExamine} />
        );
        return entry.key === latestReply && entry.key !== replyOnOpening ? (
          <Arrival>{moment}</Arrival>
        ) : (
          moment
        );
      }
      case 'exam':
        return <ExamMoment exam={entry.exam} />;
      case 'hint':
        return <HintMoment hint={entry.hint} />;
      case 'unsent':
        return (
          <UnsentBubble
            question={entry.question}
            speaker={speaker}
            sending={entry.key === sendingId}
          />
        );
      case 'order':
        return null;
    }
  }

  return (
    <FlatList
      {...LIST_PROPS}
      ref={list}
      inverted
      role="log"
      aria-live="off"
      aria-label={t('consultation.conversation')}
      tabIndex={0}
      data={entries}
      extraData={sendingId}
      renderItem={({ item }) => draw(item)}
      contentContainerStyle={styles.content}
      ListFooterComponent={<Opening briefing={briefing} />}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
  },
  opening: { paddingTop: space.lg, paddingBottom: space.xs },
});
