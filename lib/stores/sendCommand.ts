import type { User } from '@/domain/account/user';
import type { CallableName, CallableReply, CallableRequest } from '@/domain/callables';
import type { Couple } from '@/domain/couple/couple';
import { RefusalError } from '@/domain/refusal';

import { callFunction } from '../firestore/callFunction';
import { getSessionScope } from './core/sessionScope';
import { applyCouple } from './coupleStore';
import { applyUser } from './userStore';

/** Calls a function and applies the user and couple in its reply, without waiting for a listener. */
export async function sendCommand<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableReply<Name>> {
  const scope = getSessionScope();
  const reply = await callFunction(name, request);
  // The reply must not reach the stores of whoever signed in since.
  if (!scope.isActive) throw new RefusalError('signedOut');
  const { user, couple }: { user?: User; couple?: Couple; [field: string]: unknown } = reply;
  if (couple) applyCouple(couple);
  if (user) applyUser(user);
  return reply;
}
