export interface WatchLink {}
