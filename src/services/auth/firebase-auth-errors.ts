import { FirebaseError } from 'firebase/app';

import { CloudError } from '../cloud-functions/cloud-functions';
import { AuthError, type AuthErrorCode } from './auth-service';

/** The keys are codes of FirebaseError and of CloudError. */
const AUTH_ERROR_CODES: Partial<Record<string, AuthErrorCode>> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-refresh-token': 'signInExpired',
  'auth/invalid-user-token': 'signInExpired',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signInExpired',
  'auth/weak-password': 'weakPassword',
  // A project without e-mail enumeration protection reports these two.
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  unauthenticated: 'signInExpired',
  unreachable: 'unreachable',
};

export function convertAuthError(error: unknown): AuthError {
  if (error instanceof FirebaseError || error instanceof CloudError) {
    return new AuthError(AUTH_ERROR_CODES[error.code] ?? 'unknown', error.message);
  }
  return new AuthError('unknown', String(error));
}
