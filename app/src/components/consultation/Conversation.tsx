import type { Attempt } from '@bedside/contract';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_PROPS } from '../../constants/lists';
import { space } from '../../constants/theme';
import { useOnline } from '../../store/connection';
import { nextToSend, type QueuedQuestion } from '../../store/messageQueue';
import { speakerName, timeline, type Moment } from '../../utils/attempt';
import { Text } from '../Text';
import { ExamMoment, HintMoment, MessageMoment } from './Moments';
import { UnsentBubble } from './UnsentBubble';

type Entry = Moment | { kind: 'unsent'; key: string; question: QueuedQuestion };

interface Props {
  attempt: Attempt;
  unsent: QueuedQuestion[];
  onExamine(): void;
}

export function Conversation({ attempt, unsent, onExamine }: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Entry>>(null);
  const online = useOnline();
  const speaker = speakerName(attempt.case);
  const sendingId = online ? nextToSend(unsent)?.id : undefined;

  // Newest first, since an inverted list stays at its newest entry as the keyboard comes and goes.
  const entries = useMemo(
    () =>
      [
        ...timeline(attempt).filter(({ kind }) => kind !== 'order'),
        ...unsent.map((question): Entry => ({ kind: 'unsent', key: question.id, question })),
      ].reverse(),
    [attempt, unsent],
  );

  const newestKey = entries[0]?.key;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestKey]);

  function draw(entry: Entry): ReactElement | null {
    switch (entry.kind) {
      case 'message':
        return <MessageMoment message={entry.message} speaker={speaker} onExamine={onExamine} />;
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
      ListFooterComponent={
        <Text variant="caption" color="secondary" align="center" style={styles.opening}>
          {`${attempt.case.setting}\n${t('consultation.begin')}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
  },
  opening: { paddingBottom: space.xs },
});
