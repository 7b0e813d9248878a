import { captureException, initializeSentry } from './sentry';

/** Starts reporting unhandled errors, and returns a function that reports a handled one. */
export function startReporter(dsn: string): (error: unknown) => void {
  initializeSentry({ dsn });
  return captureException;
}
