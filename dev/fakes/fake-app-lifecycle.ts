import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/app-lifecycle/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const state = createStore<boolean>(() => true);
  return {
    isForeground: state.getState,
    setForeground: state.setState,
    addListener: state.subscribe,
  };
}
