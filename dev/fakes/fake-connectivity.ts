import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/services/connectivity/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const state = createStore<boolean>(() => true);
  return { isOnline: state.getState, setOnline: state.setState, addListener: state.subscribe };
}
