import type { Attempt, DecisionDraft } from '@bedside/contract';
import { useEffect, useState } from 'react';
import { uploadDraft } from '../../store/attemptActions';
import { useOnline } from '../../store/connection';
import { keepDraft, useDraft } from '../../store/drafts';
import { useDebounced } from '../../utils/useDebounced';

const BLANK: DecisionDraft = {
  diagnosisText: '',
  diagnosisCode: null,
  differentials: [],
  plan: '',
};
const SAVE_AFTER_MS = 600;

/** Every keystroke is kept on the device, and goes to the server when typing pauses. */
export function useDecisionDraft(
  attempt: Attempt,
): [DecisionDraft, (change: Partial<DecisionDraft>) => void] {
  // Once typing starts, the server's trimmed copy must not come back into the fields.
  const [typed, setTyped] = useState<DecisionDraft>();
  const onDevice = useDraft(attempt.id, 'decision');
  const draft = typed ?? onDevice ?? attempt.draft ?? BLANK;

  const settled = useDebounced(typed, SAVE_AFTER_MS);
  const online = useOnline();
  useEffect(() => void uploadDraft(attempt.id), [attempt.id, settled, online]);
  useEffect(() => () => void uploadDraft(attempt.id), [attempt.id]);

  return [
    draft,
    (change) => {
      const decision = { ...draft, ...change };
      setTyped(decision);
      keepDraft(attempt.id, { decision });
    },
  ];
}
