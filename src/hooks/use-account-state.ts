import { useStore } from 'zustand';

import type { AccountState } from '@/workflows/account/account-manager';

import { useRuntime } from './use-runtime';

export function useAccountState(): AccountState {
  return useStore(useRuntime().account.state);
}
