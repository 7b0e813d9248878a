import { z } from 'zod/v3';

import {
  callables,
  isDeclaredRefusal,
  type CallableName,
  type CallableReply,
  type CallableRequest,
} from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { CallableDefinition } from '@/domain/shared/callable';

import { getSdkErrorCode } from '../failure';
import { loadFirebase } from '../firebase/client';

const DEFAULT_TIMEOUT_MS = 30_000;

const refusalSchema = z.object({ details: z.object({ reason: z.string() }) });

async function sendRequest(name: CallableName, request: unknown): Promise<unknown> {
  const definition: CallableDefinition = callables[name];
  const timeout = definition.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  const { functions, functionsSdk } = await loadFirebase();
  try {
    const call = functionsSdk.httpsCallable(functions, name, { timeout });
    // Parsing also strips the fields that the server does not take.
    return (await call(definition.request.parse(request))).data;
  } catch (error) {
    const reason = refusalSchema.safeParse(error).data?.details.reason;
    throw isDeclaredRefusal(name, reason) ? new RefusalError(reason) : error;
  }
}

/** Retries once after a network failure, which is safe because every callable is idempotent. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableReply<Name>> {
  const reply = await sendRequest(name, request).catch((error: unknown) => {
    if (getSdkErrorCode(error) !== 'functions/internal') throw error;
    return sendRequest(name, request);
  });
  return callables[name].reply.parse(reply);
}
