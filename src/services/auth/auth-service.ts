import type { Unsubscribe } from '../unsubscribe';

export interface AuthUser {
  uid: string;
  email: string;
}

export interface AuthService {
  /** Calls `listener` once the stored sign-in has been checked, and again after each change. */
  addUserListener: (listener: (user: AuthUser | null) => void) => Unsubscribe;
}
