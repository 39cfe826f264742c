import type OpenAI from 'openai';
import { z } from 'zod';

export interface ChatSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface Prompt {
  instructions: string;
  /** Sent as JSON in a message of its own, so that a learner's words stay data. */
  data: unknown;
  maxTokens: number;
  signal: AbortSignal;
}

/** Both calls throw `ChatUnavailable` when the endpoint fails or the signal fires. */
export interface ChatModel {
  /** Undefined when the model was cut off or said nothing. */
  write(prompt: Prompt): Promise<string | undefined>;
  /** Undefined when the answer does not fit the schema. */
  choose<Choice>(schema: z.ZodType<Choice>, prompt: Prompt): Promise<Choice | undefined>;
}

export class ChatUnavailable extends Error {}

function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** A client for any OpenAI-compatible endpoint. */
export async function connectChatModel(settings: ChatSettings): Promise<ChatModel> {
  const { default: Client } = await import('openai');
  const client = new Client({
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey ?? 'none',
    // Left unset, these are read from the environment and sent to whatever endpoint this is.
    organization: null,
    project: null,
    maxRetries: 1,
  });

  async function complete(
    { instructions, data, maxTokens, signal }: Prompt,
    format?: OpenAI.ResponseFormatJSONSchema,
  ): Promise<string | undefined> {
    const request = client.chat.completions.create(
      {
        model: settings.model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: JSON.stringify(data) },
        ],
        max_tokens: maxTokens,
        temperature: format ? 0 : 0.6,
        response_format: format,
      },
      { signal },
    );
    // The client sleeps through a long Retry-After without looking at the signal.
    const timedOut = new Promise<never>((_, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason), { once: true });
    });
    try {
      const [choice] = (await Promise.race([request, timedOut])).choices;
      return choice?.finish_reason === 'length' ? undefined : choice?.message.content?.trim();
    } catch (cause) {
      // An endpoint's error text may quote the prompt, so only its status is kept.
      const status = cause instanceof Client.APIError ? cause.status : undefined;
      throw new ChatUnavailable(`The language model failed (${status ?? 'no usable reply'}).`);
    }
  }

  return {
    write: (prompt) => complete(prompt),
    async choose(schema, prompt) {
      const text = await complete(prompt, {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(schema) },
      });
      return schema.safeParse(parseJson(text)).data;
    },
  };
}
