import {
  callables,
  isDeclaredRefusal,
  type CallableName,
  type CallableReply,
  type CallableRequest,
} from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import { FUNCTIONS_REGION } from '@/domain/shared/callable';
import { z } from 'zod/v3';

import { getOrigin, PROJECT_ID } from '../endpoints';
import { postJson } from '../postJson';
import type { Account } from './accounts';

const responseSchema = z.object({
  result: z.unknown(),
  error: z
    .object({ status: z.string(), details: z.object({ reason: z.string() }).optional() })
    .optional(),
});

/** Calls a function on the emulator as `account`, or signed out if that is null. */
export async function callAs<Name extends CallableName>(
  account: Account | null,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableReply<Name>> {
  const url = `${getOrigin('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
  const headers: Record<string, string> = account
    ? { Authorization: `Bearer ${account.idToken}` }
    : {};
  const { result, error } = responseSchema.parse(await postJson(url, { data: request }, headers));
  if (!error) return callables[name].reply.parse(result);
  const reason = error.details?.reason;
  if (isDeclaredRefusal(name, reason)) throw new RefusalError(reason);
  throw new Error(`Callable ${name} failed with status=${error.status}`);
}
