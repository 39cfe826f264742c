import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { t } from '../../localization';
import { announce } from '../../services/announce';
import { haptics } from '../../services/haptics';
import { speak, stopSpeaking } from '../../services/speech';
import { onReply } from '../../store/outbox';
import { usePreferences } from '../../store/preferences';

/** Makes each reply felt and heard as it arrives, for as long as the consultation is in view. */
export function useReplyEffects(attemptId: string): void {
  useFocusEffect(
    useCallback(() => {
      const stopListening = onReply((repliedIn, { reply, messages }) => {
        if (repliedIn !== attemptId) return;
        const findings = messages.flatMap((message) => message.findings);
        if (findings.length > 0) haptics.success();
        const { readAloud } = usePreferences.getState();
        if (readAloud) speak(reply);
        const uncovered = findings.map(({ label }) => `${t('consultation.finding')}: ${label}.`);
        announce([readAloud ? '' : reply, ...uncovered].join(' '));
      });
      return () => {
        stopListening();
        stopSpeaking();
      };
    }, [attemptId]),
  );
}
