import { createStore } from 'zustand/vanilla';

import { AuthError } from '@/services/auth/auth-service';
import type { AuthErrorCode, AuthService, AuthUser } from '@/services/auth/auth-service';

import { TEST_LOGIN, TEST_USER } from '../sample-data/test-login';
import { fakeIdGenerator } from './fake-id-generator';

/** With `noResponse`, a request never settles. With an error code, it rejects. */
export type FakeAuthBehavior = 'normal' | 'noResponse' | AuthErrorCode;

export interface FakeAuthService extends AuthService {
  behavior: FakeAuthBehavior;
  /** The addresses passed to `sendPasswordReset`. */
  resetEmails: string[];
  setUser: (user: AuthUser | null) => void;
}

export function createFakeAuthService(): FakeAuthService {
  const userState = createStore<AuthUser | null>(() => null);
  const accountsByEmail = new Map([
    [TEST_LOGIN.email, { user: TEST_USER, password: TEST_LOGIN.password }],
  ]);

  async function simulateRequest(): Promise<void> {
    const { behavior } = service;
    if (behavior === 'noResponse') await new Promise(() => undefined);
    else if (behavior !== 'normal') throw new AuthError(behavior, `Simulated ${behavior} error`);
  }

  function requireUser(email: string, password: string): AuthUser {
    const account = accountsByEmail.get(email);
    if (account?.password === password) return account.user;
    throw new AuthError('invalidCredentials', `No account matches ${email} and the password`);
  }

  function getCurrentEmail(): string {
    return userState.getState()?.email ?? '';
  }

  const service: FakeAuthService = {
    behavior: 'normal',
    resetEmails: [],
    setUser: (user) => userState.setState(user, true),
    addUserListener(listener) {
      listener(userState.getState());
      return userState.subscribe(listener);
    },
    async signIn({ email, password }) {
      await simulateRequest();
      const user = requireUser(email, password);
      service.setUser(user);
      return user;
    },
    async createAccount({ email, password }) {
      await simulateRequest();
      if (accountsByEmail.has(email)) throw new AuthError('emailInUse', `${email} has an account`);
      accountsByEmail.set(email, { user: { uid: fakeIdGenerator.generateId(), email }, password });
      return service.signIn({ email, password });
    },
    async sendPasswordReset(email) {
      await simulateRequest();
      service.resetEmails.push(email);
    },
    signOut: () => Promise.resolve(service.setUser(null)),
    async verifyPassword(password) {
      await simulateRequest();
      requireUser(getCurrentEmail(), password);
    },
    async deleteAccount() {
      await simulateRequest();
      accountsByEmail.delete(getCurrentEmail());
    },
  };
  return service;
}
