import { getOrigin } from '../endpoints';
import { postJson } from '../postJson';

export const MODEL_FAILURES = [
  'timeout',
  'refusal',
  'filtered',
  'truncated',
  'empty',
  'malformed',
  'rateLimited',
  'serverError',
  'safetyConcern',
] as const;
export type ModelFailure = (typeof MODEL_FAILURES)[number];

/** Makes the stand-in model fail once, on the next request whose body contains `marker`. */
export async function scheduleModelFailure(
  failure: ModelFailure,
  marker: string,
  host?: string,
): Promise<void> {
  await postJson(`${getOrigin('standIns', host)}/failures`, { failure, marker });
}
