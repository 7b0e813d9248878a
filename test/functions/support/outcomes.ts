import { RefusalError } from '@/domain/refusal';

/** Resolves to "ok" or to the refusal's reason. Any other error rejects. */
export async function getOutcome(call) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof RefusalError) return error.reason;
    throw error;
  }
}

/** The outcomes of simultaneous calls, sorted, since their order is undefined. */
export async function getSortedOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}
