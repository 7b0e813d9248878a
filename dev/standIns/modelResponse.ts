import { z } from 'zod/v3';

import type { ModelFailure } from './failures';
import { createSampleSuggestion } from './sampleSuggestion';

export interface StandInResponse {
  status: number;
  body: string;
}

const messageSchema = z.object({ content: z.string() });
const completionRequestSchema = z.object({ messages: z.tuple([messageSchema, messageSchema]) });

function createCompletion(message: object, finishReason: string = 'stop'): StandInResponse {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return { status: 200, body: JSON.stringify({ object: 'chat.completion', choices: [choice] }) };
}

/** Null means that the server never answers. */
const FAILURE_RESPONSES: Record<ModelFailure, StandInResponse | null> = {
  timeout: null,
  refusal: createCompletion({ content: null, refusal: 'I cannot help with that.' }),
  filtered: createCompletion({ content: '' }, 'content_filter'),
  truncated: createCompletion({ content: '{"title": "A day' }, 'length'),
  empty: { status: 200, body: '' },
  malformed: createCompletion({ content: '<html>Not JSON</html>' }),
  rateLimited: { status: 429, body: '{"error": {"message": "Rate limit reached"}}' },
  serverError: { status: 503, body: '{"error": {"message": "Unavailable"}}' },
  safetyConcern: createCompletion({ content: '{"safetyConcern": true}' }),
};

export function createModelResponse(
  requestBody: string,
  failure?: ModelFailure,
): StandInResponse | null {
  if (failure) return FAILURE_RESPONSES[failure];
  const [system, user] = completionRequestSchema.parse(JSON.parse(requestBody)).messages;
  const suggestion = createSampleSuggestion({ instructions: system.content, data: user.content });
  return createCompletion({ content: JSON.stringify(suggestion) });
}
