import type { Unsubscribe } from '../unsubscribe';

export interface AuthUser {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export type AuthErrorCode =
  | 'accountDisabled'
  | 'emailInUse'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'signInExpired'
  | 'timeout'
  | 'tooManyAttempts'
  | 'unknown'
  | 'unreachable'
  | 'weakPassword';

export class AuthError extends Error {
  constructor(
    readonly code: AuthErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Every asynchronous method rejects with an AuthError. */
export interface AuthService {
  /** Calls `listener` once the stored sign-in has been checked, and again after each change. */
  addUserListener: (listener: (user: AuthUser | null) => void) => Unsubscribe;
  signIn: (credentials: Credentials) => Promise<AuthUser>;
  /** Also signs in. */
  createAccount: (credentials: Credentials) => Promise<AuthUser>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Proves the signed-in user's identity again, as `deleteAccount` requires. */
  verifyPassword: (password: string) => Promise<void>;
  /** Deletes the signed-in user and all of their cloud data. It does not sign out. */
  deleteAccount: () => Promise<void>;
}
