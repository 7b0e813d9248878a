import { getFailureCode } from '../failure';
import { settings } from '../settings';
import { startReporter } from './reporter';

let reportError: ((error: unknown) => void) | undefined;

export function startCrashReports(): void {
  if (settings.SENTRY_DSN) reportError ??= startReporter(settings.SENTRY_DSN);
}

/** Reports a handled error, unless it is a refusal, a network failure or similar. */
export function reportUnexpectedError(error: unknown): void {
  if (getFailureCode(error) === 'unexpected') reportError?.(error);
}
