import { AppError } from '../../domain/errors';

const WRONG_LOGIN =
  'That email and password don’t match. Check them, or reset your password.';

const MESSAGES: Partial<Record<string, string>> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/invalid-email': 'That does not look like an email address.',
  'auth/email-already-in-use':
    'There is already an account with that email. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in with its password.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/user-mismatch':
    'That is a different account. Choose the one you are signed in with.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes and try again.',
  'auth/network-request-failed':
    'Creator Inbox could not be reached. Check your connection.',
};

export function authCodeOf(error: unknown): string {
  return (error as { code?: string } | null)?.code ?? '';
}

/** Rethrows a Firebase Auth error as a plain sentence. */
export function explainAuthError(error: unknown): never {
  throw new AppError(
    'refused',
    MESSAGES[authCodeOf(error)] ?? 'That did not work. Try again.',
  );
}
