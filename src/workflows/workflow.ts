import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { SessionStore } from '@/stores/session-store';
import type { SettingsStore } from '@/stores/settings-store';

export interface WorkflowContext {
  services: Services;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}

/** Work that runs for the life of the process, whichever screen is mounted. */
export interface BackgroundWorkflow {
  /** Called once, after stored data has loaded. The result stops all listeners and timers. */
  startWorkflow(): Unsubscribe;
}
