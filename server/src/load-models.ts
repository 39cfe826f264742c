import type { Config } from './config.ts';
import { createChatJudge, createEmbeddedJudge, type PlanJudge } from './marking/plan/judge.ts';
import { createPatient, type Patient } from './patient/turn.ts';
import { createUnderstander } from './patient/understand/embedded.ts';
import { connectChatModel } from './models/chat.ts';
import { loadEncoder } from './models/encoder.ts';

export interface Models {
  patient: Patient;
  planJudge: PlanJudge;
  close(): Promise<void>;
}

/** The patient and the plan marker: embedded, or on the operator's language model. */
export async function loadModels(
  { LLM_BASE_URL, LLM_MODEL = '', LLM_API_KEY }: Partial<Config>,
  onProgress?: (message: string) => void,
): Promise<Models> {
  const encoder = await loadEncoder({ onProgress });
  const chat = LLM_BASE_URL
    ? await connectChatModel({ baseUrl: LLM_BASE_URL, model: LLM_MODEL, apiKey: LLM_API_KEY })
    : undefined;
  return {
    patient: createPatient(await createUnderstander(encoder), chat),
    planJudge: chat ? createChatJudge(chat, encoder) : createEmbeddedJudge(encoder),
    close: () => encoder.close(),
  };
}
