import { RefusalError, type RefusalReason } from '@/domain/refusal';

/** Why an action failed. Each code has a message at `failures.<code>`. */
export type FailureCode =
  | RefusalReason
  | 'unreachable'
  | 'wrongCredentials'
  | 'emailUnavailable'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'unexpected';

const FAILURES_BY_SDK_CODE: Record<string, FailureCode> = {
  // One message for all three, so that sign-in does not reveal whether an account exists.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailUnavailable',
  'auth/invalid-email': 'emailUnavailable',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/requires-recent-login': 'recentSignInRequired',
  'auth/user-token-expired': 'signedOut',
  'auth/network-request-failed': 'unreachable',
  'functions/unauthenticated': 'signedOut',
  'functions/resource-exhausted': 'tooManyAttempts',
  // The Functions SDK reports a network failure as "internal".
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
};

export function getSdkErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof RefusalError) return error.reason;
  return FAILURES_BY_SDK_CODE[getSdkErrorCode(error)] ?? 'unexpected';
}
