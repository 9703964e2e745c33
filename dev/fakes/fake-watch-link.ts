import type { WatchLink, WatchStatus } from '@/services/watch-link/watch-link';

/** Both ends of the link. Files are keyed by session id. */
export interface FakeWatchLink extends WatchLink {
  status: WatchStatus;
  /** The files that the watch keeps until the phone acknowledges them. */
  watchFiles: Map<string, string>;
  inboxFiles: Map<string, string>;
  /** The JSON that the phone sent last. */
  sentSettings: string | null;
  /** While true, acknowledgements and settings are rejected. */
  isFailing: boolean;
  /** `reachable` also delivers every file on the watch. */
  setStatus: (status: WatchStatus) => void;
  /** Queues a file, as Save on the watch does. */
  saveWatchFile: (sessionId: string, text: string) => void;
}

export function createFakeWatchLink(): FakeWatchLink {
  const listeners = new Set<() => void>();

  const publishChange = (): void => {
    if (fake.status === 'reachable') {
      for (const [sessionId, text] of fake.watchFiles) fake.inboxFiles.set(sessionId, text);
    }
    for (const listener of listeners) listener();
  };

  const sendToWatch = (applyMessage: () => void): Promise<void> => {
    if (fake.isFailing) return Promise.reject(new Error('The watch link is not activated'));
    applyMessage();
    return Promise.resolve();
  };

  const fake: FakeWatchLink = {
    status: 'reachable',
    watchFiles: new Map(),
    inboxFiles: new Map(),
    sentSettings: null,
    isFailing: false,
    setStatus(status) {
      fake.status = status;
      publishChange();
    },
    saveWatchFile(sessionId, text) {
      fake.watchFiles.set(sessionId, text);
      publishChange();
    },
    getStatus: () => Promise.resolve(fake.status),
    listInboxSessionIds: () => Promise.resolve([...fake.inboxFiles.keys()]),
    readInboxFile(sessionId) {
      const text = fake.inboxFiles.get(sessionId);
      return text === undefined
        ? Promise.reject(new Error(`No inbox file for sessionId ${sessionId}`))
        : Promise.resolve(text);
    },
    acknowledgeSession: (sessionId) =>
      sendToWatch(() => {
        fake.watchFiles.delete(sessionId);
        fake.inboxFiles.delete(sessionId);
      }),
    sendSettings: (settingsJson) =>
      sendToWatch(() => {
        fake.sentSettings = settingsJson;
      }),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return fake;
}
