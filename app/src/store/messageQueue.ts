import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { toFailure, type FailureKind } from '../services/failure';
import { deviceStorage } from './deviceStorage';

export interface Question {
  /** Sent with every try, which is how the server takes a question exactly once. */
  id: string;
  userId: string;
  attemptId: string;
  text: string;
  viaVoice: boolean;
}

/** A `failed` question holds back the later ones of its attempt; a `refused` one does not. */
export interface QueuedQuestion extends Question {
  state: 'waiting' | 'failed' | 'refused';
  reason?: string;
}

interface QueueState {
  questions: QueuedQuestion[];
}

export interface QueueLink {
  /** The user whose questions may go now: null when offline or signed out. */
  sender(): string | null;
  deliver(question: Question): Promise<void>;
}

export interface MessageQueue {
  useQueue: UseBoundStore<StoreApi<QueueState>>;
  restore(): Promise<void>;
  add(question: Question): void;
  retry(id: string): void;
  remove(matches: (question: Question) => boolean): void;
  flush(): Promise<void>;
}

const STATE_AFTER: Record<FailureKind, QueuedQuestion['state']> = {
  offline: 'waiting',
  signedOut: 'waiting',
  timeout: 'failed',
  unavailable: 'failed',
  refused: 'refused',
};

export function nextToSend(questions: QueuedQuestion[]): Question | undefined {
  const heldBack = new Set<string>();
  for (const question of questions) {
    if (question.state === 'failed') heldBack.add(question.attemptId);
    if (question.state === 'waiting' && !heldBack.has(question.attemptId)) return question;
  }
  return undefined;
}

/** Sends questions one at a time, in order. Each stays on the device until the server has it. */
export function createMessageQueue(link: QueueLink): MessageQueue {
  const useQueue = create<QueueState>()(
    persist((): QueueState => ({ questions: [] }), {
      name: 'bedside.queue',
      storage: deviceStorage(),
      skipHydration: true,
    }),
  );
  let flushing = false;

  function update(change: (questions: QueuedQuestion[]) => QueuedQuestion[]): void {
    useQueue.setState(({ questions }) => ({ questions: change(questions) }));
  }

  function mark(id: string, state: QueuedQuestion['state'], reason?: string): void {
    update((all) => all.map((each) => (each.id === id ? { ...each, state, reason } : each)));
  }

  /** False when sending should pause until the connection or the session returns. */
  async function send(question: Question): Promise<boolean> {
    try {
      await link.deliver(question);
      update((all) => all.filter(({ id }) => id !== question.id));
      return true;
    } catch (error) {
      const { kind, message } = toFailure(error);
      if (STATE_AFTER[kind] === 'waiting') return false;
      mark(question.id, STATE_AFTER[kind], message);
      return true;
    }
  }

  function next(): Question | undefined {
    return nextToSend(
      useQueue.getState().questions.filter(({ userId }) => userId === link.sender()),
    );
  }

  async function flush(): Promise<void> {
    if (flushing) return;
    flushing = true;
    let question = next();
    while (question && (await send(question))) question = next();
    flushing = false;
  }

  return {
    useQueue,
    flush,
    restore: async () => useQueue.persist.rehydrate(),
    add(question) {
      update((all) => [...all, { ...question, state: 'waiting' }]);
      void flush();
    },
    retry(id) {
      mark(id, 'waiting');
      void flush();
    },
    remove(matches) {
      update((all) => all.filter((question) => !matches(question)));
      void flush();
    },
  };
}
