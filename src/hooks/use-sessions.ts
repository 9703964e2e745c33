import { useStore } from 'zustand';

import type { Session } from '@/domain/session/session';

import { useRuntime } from './use-runtime';

/** Returns the current account's session summaries, newest first. */
export function useSessions(): readonly Session[] {
  return useStore(useRuntime().sessionStore.state, (state) => state.sessions);
}

export function useSession(sessionId: string): Session | undefined {
  const { sessionStore } = useRuntime();
  return useStore(sessionStore.state, () => sessionStore.findSession(sessionId));
}
