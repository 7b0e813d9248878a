import type { CallableName, callables } from './callables';
import type { COMMON_REFUSALS } from './shared/callable';

export type RefusalReason =
  (typeof COMMON_REFUSALS)[number] | (typeof callables)[CallableName]['refusals'][number];

/** An expected refusal. Thrown on the server, and rethrown in the app with the same `reason`. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Request refused: reason=${reason}`);
    this.name = 'RefusalError';
    this.reason = reason;
  }
}
