import {
  callables,
  isDeclaredRefusal,
  type CallableName,
  type CallableReply,
  type ParsedRequest,
} from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

/** The size limit of a Firestore document; no valid request is larger. */
const MAX_REQUEST_BYTES = 1024 * 1024;

export interface Caller {
  id: string;
  /** Lowercase. Null until the address is verified. */
  verifiedEmail: string | null;
  /** When the password was last entered, in epoch milliseconds. */
  authenticatedAt: number;
}

type Handler<Name extends CallableName> = (
  request: ParsedRequest<Name>,
  caller: Caller,
) => Promise<CallableReply<Name>>;

function getCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw new RefusalError('signedOut');
  const { email, email_verified: isVerified, auth_time: authTimeSeconds } = auth.token;
  return {
    id: auth.uid,
    verifiedEmail: isVerified && email ? email.toLowerCase() : null,
    authenticatedAt: authTimeSeconds * 1000,
  };
}

function parseRequest<Name extends CallableName>(
  name: Name,
  { data, rawRequest }: CallableRequest<unknown>,
): ParsedRequest<Name> {
  if (rawRequest.rawBody.length > MAX_REQUEST_BYTES) throw new RefusalError('requestTooLarge');
  const result = callables[name].request.safeParse(data);
  if (!result.success) throw new RefusalError('invalidRequest');
  return result.data;
}

function isTransactionAborted(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ABORTED;
}

/** Wraps `handler` with authentication, validation and the refusal format of the callable `name`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<CallableReply<Name>>> {
  return onCall(options, async (call: CallableRequest<unknown>) => {
    try {
      const caller = getCaller(call);
      return await handler(parseRequest(name, call), caller);
    } catch (error) {
      const failure = isTransactionAborted(error) ? new RefusalError('contention') : error;
      if (failure instanceof RefusalError && isDeclaredRefusal(name, failure.reason)) {
        // The reason goes in `details` because the SDK reuses error codes for network failures.
        throw new HttpsError('failed-precondition', failure.message, { reason: failure.reason });
      }
      logError('Callable failed', failure, { callable: name });
      // Not the default "internal", which the app cannot tell from a network failure.
      throw new HttpsError('unknown', `Callable ${name} failed`);
    }
  });
}
