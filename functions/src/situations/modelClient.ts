import type { Prompt } from '@/domain/situations/prompt';
import { z } from 'zod/v3';

export const modelSettingsSchema = z.object({
  AI_ENDPOINT_URL: z.string().url(),
  AI_MODEL: z.string().min(1),
  AI_API_KEY: z.string().min(1),
});

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .nonempty(),
});

/** The message never contains any part of the prompt or the reply, so it may be logged. */
export class ModelError extends Error {}

/** Sends `prompt` in the chat-completions format and returns the reply's text. */
export async function requestCompletion(
  prompt: Prompt,
  environment: Record<string, string | undefined>,
  timeoutMs: number,
): Promise<string> {
  const { data: settings } = modelSettingsSchema.safeParse(environment);
  if (!settings) throw new ModelError('AI_ENDPOINT_URL, AI_MODEL or AI_API_KEY is not set');

  const response = await fetch(settings.AI_ENDPOINT_URL, {
    method: 'POST',
    headers: { Authorization: `Bearer ${settings.AI_API_KEY}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({
      model: settings.AI_MODEL,
      messages: [
        { role: 'system', content: prompt.instructions },
        { role: 'user', content: prompt.data },
      ],
      response_format: { type: 'json_object' },
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new ModelError(`Endpoint returned HTTP status ${response.status}`);

  const [{ finish_reason: finishReason, message }] = completionSchema.parse(
    await response.json(),
  ).choices;
  if (message.refusal) throw new ModelError('Model refused the request');
  if (finishReason !== 'stop') throw new ModelError(`Reply has finish_reason=${finishReason}`);
  if (!message.content) throw new ModelError('Reply has no content');
  return message.content;
}
