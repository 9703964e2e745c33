import { createStore } from 'zustand/vanilla';

import type { AuthService, AuthUser } from '@/services/auth/auth-service';

export interface FakeAuthService extends AuthService {
  setUser: (user: AuthUser | null) => void;
}

export function createFakeAuthService(): FakeAuthService {
  const userState = createStore<AuthUser | null>(() => null);
  return {
    setUser: (user) => userState.setState(user, true),
    addUserListener(listener) {
      listener(userState.getState());
      return userState.subscribe(listener);
    },
  };
}
