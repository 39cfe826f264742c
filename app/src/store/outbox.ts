import type { TurnReply } from '@bedside/contract';
import { useShallow } from 'zustand/react/shallow';
import { sendMessage } from '../services/attempts';
import { newRequestId } from '../services/requestId';
import { withTurn } from '../utils/attempt';
import { amendAttempt } from './attemptCache';
import { isOnline } from './connection';
import { currentUserId } from './currentUser';
import { createMessageQueue, type QueuedQuestion } from './messageQueue';

type ReplyListener = (attemptId: string, reply: TurnReply) => void;
const replyListeners = new Set<ReplyListener>();

export const outbox = createMessageQueue({
  sender: () => (isOnline() ? currentUserId() : null),
  async deliver({ attemptId, id, text, viaVoice }) {
    const reply = await sendMessage(attemptId, { id, text, viaVoice });
    amendAttempt(attemptId, (attempt) => withTurn(attempt, reply));
    replyListeners.forEach((listener) => listener(attemptId, reply));
  },
});

export function ask(attemptId: string, text: string, viaVoice: boolean): void {
  const userId = currentUserId();
  if (userId) outbox.add({ id: newRequestId(), userId, attemptId, text, viaVoice });
}

export function onReply(listener: ReplyListener): () => void {
  replyListeners.add(listener);
  return () => replyListeners.delete(listener);
}

/** The signed-in user's questions that the server has not taken, in one attempt or in all. */
export function useUnsent(attemptId?: string): QueuedQuestion[] {
  return outbox.useQueue(
    useShallow(({ questions }) =>
      questions.filter(
        (each) => each.userId === currentUserId() && (!attemptId || each.attemptId === attemptId),
      ),
    ),
  );
}
