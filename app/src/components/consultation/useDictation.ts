import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { haptics } from '../../services/haptics';
import { stopSpeaking } from '../../services/speech';
import { startDictation } from '../../services/voice';
import type { Dictation, VoiceProblem } from '../../services/voiceTypes';

interface HoldToTalk {
  /** The words so far, or null while the microphone is off. */
  heard: string | null;
  problem: VoiceProblem | null;
  hold(): void;
  release(): void;
  dismissProblem(): void;
}

export function useDictation(onDictated: (words: string) => void): HoldToTalk {
  const dictation = useRef<Dictation>(null);
  const [heard, setHeard] = useState<string | null>(null);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);
  // A covered screen stays mounted, and must not go on listening.
  useFocusEffect(
    useCallback(
      () => () => {
        dictation.current?.cancel();
        setHeard(null);
      },
      [],
    ),
  );

  function fail(reason: VoiceProblem): void {
    setHeard(null);
    setProblem(reason);
  }

  return {
    heard,
    problem,
    hold() {
      // The microphone would otherwise hear the patient's reply being read aloud.
      stopSpeaking();
      haptics.press();
      dictation.current?.cancel();
      setProblem(null);
      setHeard('');
      dictation.current = startDictation({
        onWords: setHeard,
        onProblem: fail,
        onEnd(words) {
          if (words.trim() === '') return fail('nothingHeard');
          setHeard(null);
          onDictated(words.trim());
        },
      });
    },
    release() {
      haptics.choice();
      dictation.current?.stop();
    },
    dismissProblem: () => setProblem(null),
  };
}
