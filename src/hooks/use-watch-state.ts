import { useStore } from 'zustand';

import type { WatchState } from '@/workflows/watch/watch-sync';

import { useRuntime } from './use-runtime';

export function useWatchState(): WatchState {
  return useStore(useRuntime().watch.state);
}
