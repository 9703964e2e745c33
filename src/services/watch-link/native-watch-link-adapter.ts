import { requireNativeModule } from 'expo';

import type { WatchLink } from './watch-link';

export const WATCH_LINK_MODULE_NAME = 'WatchLink';

/** The functions and the event that modules/watch-link defines in Swift and Kotlin. */
interface WatchLinkModule extends Omit<WatchLink, 'addListener'> {
  addListener: (eventName: 'onChange', listener: () => void) => { remove: () => void };
}

function getNativeModule(): WatchLinkModule {
  return requireNativeModule<WatchLinkModule>(WATCH_LINK_MODULE_NAME);
}

export const nativeWatchLink: WatchLink = {
  getStatus: () => getNativeModule().getStatus(),
  listInboxSessionIds: () => getNativeModule().listInboxSessionIds(),
  readInboxFile: (sessionId) => getNativeModule().readInboxFile(sessionId),
  acknowledgeSession: (sessionId) => getNativeModule().acknowledgeSession(sessionId),
  sendSettings: (settingsJson) => getNativeModule().sendSettings(settingsJson),
  addListener(listener) {
    const subscription = getNativeModule().addListener('onChange', listener);
    return () => subscription.remove();
  },
};
