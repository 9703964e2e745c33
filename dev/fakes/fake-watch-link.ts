import type { WatchLink } from '@/services/watch-link/watch-link';

export interface FakeWatchLink extends WatchLink {}

export function createFakeWatchLink(): FakeWatchLink {
  return {};
}
