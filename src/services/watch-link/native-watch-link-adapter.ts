import type { WatchLink } from './watch-link';

export const nativeWatchLink: WatchLink = {};
