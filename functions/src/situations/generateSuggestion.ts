import { getCoupleIds } from '@/domain/account/user';
import { RefusalError } from '@/domain/refusal';
import { hasSafetyConcern } from '@/domain/safety/concern';
import { getEarliestCurrentDay } from '@/domain/situations/calendarDay';
import { createInputsSchema } from '@/domain/situations/inputs';
import { parseModelReply, type ModelReply } from '@/domain/situations/modelReply';
import { buildPrompt, type PromptRequest } from '@/domain/situations/prompt';
import {
  FUNCTION_TIMEOUT_MS,
  MODEL_TIMEOUT_MS,
  type SituationRequest,
} from '@/domain/situations/request';
import { warn } from 'firebase-functions/logger';

import { ModelError, requestCompletion } from './modelClient';
import { removeInputsOfFailedRequests, reserveRequest, settleRequest } from './requestDocument';
import { requireUser } from '../account/userDocument';
import { readCouple } from '../couple/coupleDocument';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** The names to redact: the user's, and those of their current and former partners. */
function readDisplayNames(userId: string): Promise<string[]> {
  return getDatabase().runTransaction(
    async (transaction) => {
      const user = await requireUser(transaction, userId);
      const couples = await Promise.all(
        getCoupleIds(user).map((id) => readCouple(transaction, id)),
      );
      const members = couples.flatMap((couple) => Object.values(couple?.members ?? {}));
      return [user, ...members].map(({ displayName }) => displayName);
    },
    { readOnly: true },
  );
}

/** Null on any failure. */
async function askModel(
  request: PromptRequest,
  displayNames: string[],
): Promise<ModelReply | null> {
  try {
    const prompt = buildPrompt(request, displayNames);
    return parseModelReply(
      await requestCompletion(prompt, process.env, MODEL_TIMEOUT_MS),
      request.kind,
    );
  } catch (error) {
    // Parse errors quote the reply, so only the type of any other error is logged.
    const errorType = error instanceof Error ? error.name : typeof error;
    warn('Model request failed', {
      cause: error instanceof ModelError ? error.message : errorType,
    });
    return null;
  }
}

export const generateSuggestion = defineCallable(
  'generateSuggestion',
  async (call, caller) => {
    const inputsSchema = createInputsSchema(call.kind, getEarliestCurrentDay(Date.now()));
    const { data: inputs } = inputsSchema.safeParse(call.inputs);
    if (!inputs) throw new RefusalError('invalidRequest');
    if (!call.isSafetyConcernDismissed && hasSafetyConcern(Object.values(inputs))) {
      throw new RefusalError('safetyConcern');
    }

    const displayNames = await readDisplayNames(caller.id);
    const pendingRequest: SituationRequest = {
      id: call.requestId,
      userId: caller.id,
      kind: call.kind,
      language: call.language,
      inputs: call.isSafetyConcernDismissed ? null : inputs,
      status: 'pending',
      suggestion: null,
      hasSafetyConcern: false,
      saved: false,
      createdAt: Date.now(),
      revision: 0,
    };
    const storedRequest = await reserveRequest(pendingRequest);
    if (storedRequest) return { request: storedRequest };

    const reply = await askModel({ ...call, inputs }, displayNames);
    const request = await settleRequest(pendingRequest, reply);
    if (request.hasSafetyConcern) await removeInputsOfFailedRequests(caller.id);
    return { request };
  },
  { secrets: ['AI_API_KEY'], timeoutSeconds: FUNCTION_TIMEOUT_MS / 1000 },
);
