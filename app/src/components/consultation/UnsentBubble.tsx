import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { keepDraft, readDrafts } from '../../store/drafts';
import type { QueuedQuestion } from '../../store/messageQueue';
import { outbox } from '../../store/outbox';
import { Button } from '../Button';
import { Text } from '../Text';
import { BubbleNote, LearnerBubble, PatientBubble } from './Bubble';
import { TypingDots } from './TypingDots';

interface Props {
  question: QueuedQuestion;
  speaker: string;
  /** The server has it now, and the patient is answering. */
  sending: boolean;
}

export function UnsentBubble({ question, speaker, sending }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, attemptId, text, viaVoice, state, reason } = question;
  const discard = (): void => outbox.remove((each) => each.id === id);

  function edit(): void {
    const typed = readDrafts(attemptId).question?.text;
    keepDraft(attemptId, { question: { text: typed ? `${text} ${typed}` : text, viaVoice } });
    discard();
  }

  return (
    <View>
      <LearnerBubble text={text}>
        {state === 'waiting' && !sending && (
          <BubbleNote icon="clock" label={t('consultation.queued')} />
        )}
        {state === 'refused' && (
          <>
            <Text role="alert" variant="caption" color="error" align="right">
              {`${t('consultation.notSent')}. ${reason}`}
            </Text>
            <View style={layout.tightRow}>
              <Button kind="link" label={t('consultation.edit')} onPress={edit} />
              <Button kind="link" label={t('consultation.discard')} onPress={discard} />
            </View>
          </>
        )}
      </LearnerBubble>
      {sending && <TypingDots speaker={speaker} />}
      {state === 'failed' && (
        <PatientBubble speaker={speaker}>
          <View style={layout.stack}>
            <View role="alert">
              <Text weight="600" color="error">
                {t('consultation.noReply')}
              </Text>
              <Text variant="caption" color="secondary">
                {reason}
              </Text>
            </View>
            <View style={layout.wrap}>
              <Button
                compact
                kind="tinted"
                icon="rotateCcw"
                label={t('consultation.retry')}
                onPress={() => outbox.retry(id)}
              />
              <Button kind="link" label={t('consultation.discard')} onPress={discard} />
            </View>
          </View>
        </PatientBubble>
      )}
    </View>
  );
}
