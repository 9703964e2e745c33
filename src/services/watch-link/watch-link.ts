import type { Unsubscribe } from '../unsubscribe';

/** `unreachable` is the usual state on iOS, where a watch is reachable only while its app is open. */
export const WATCH_STATUSES = [
  'unknown',
  'unsupported',
  'unpaired',
  'appMissing',
  'unreachable',
  'reachable',
] as const;

export type WatchStatus = (typeof WATCH_STATUSES)[number];

/** The inbox holds the session files that the watch has sent and the phone has not acknowledged. */
export interface WatchLink {
  getStatus: () => Promise<WatchStatus>;
  listInboxSessionIds: () => Promise<string[]>;
  readInboxFile: (sessionId: string) => Promise<string>;
  /** Tells the watch to delete its copy, then removes the file from the inbox. */
  acknowledgeSession: (sessionId: string) => Promise<void>;
  /** Replaces earlier settings. The platform delivers them when the watch is in range. */
  sendSettings: (settingsJson: string) => Promise<void>;
  /** Calls `listener` when a file arrives or the status may have changed. */
  addListener: (listener: () => void) => Unsubscribe;
}
