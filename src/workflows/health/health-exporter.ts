import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Session } from '@/domain/session/session';
import type { Unsubscribe } from '@/services/unsubscribe';
import { StoredValue } from '@/storage/stored-value';

import { SessionQueue } from '../session-queue';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

/** Health Connect rejects a record whose end is not after its start. */
const MIN_WORKOUT_DURATION_MS = 1000;

const permissionProblemSchema = z.enum(['denied', 'unavailable']);

export type PermissionProblem = z.infer<typeof permissionProblemSchema>;

interface HealthState {
  /** Why the app turned the setting off. It is stored until `dismissProblem` is called. */
  permissionProblem: PermissionProblem | null;
  /** True when the latest write failed. */
  hasWriteFailed: boolean;
}

/** Writes each session whose `healthPending` is set to the health store. */
export class HealthExporter implements BackgroundWorkflow {
  readonly state = createStore<HealthState>(() => ({
    permissionProblem: null,
    hasWriteFailed: false,
  }));
  /** Keeps a check from acting on a permission that an open prompt is about to change. */
  private readonly permissionMutex = new Mutex();
  private readonly storedProblem: StoredValue<PermissionProblem>;
  private readonly queue: SessionQueue;

  constructor(private readonly context: WorkflowContext) {
    const { storage } = context.services;
    this.storedProblem = new StoredValue(
      storage,
      'healthPermissionProblem',
      permissionProblemSchema,
    );
    this.queue = new SessionQueue(context, {
      isReady: (session) => session.healthPending && !session.healthSaved && this.isEnabled(),
      processSession: (session) => this.exportSession(session),
    });
  }

  startWorkflow(): Unsubscribe {
    // A failed check is repeated before the next write and on the next return to the foreground.
    const checkInBackground = (): void => void this.checkPermission().catch(() => undefined);
    const unsubscribeLifecycle = this.context.services.appLifecycle.addListener((isForeground) => {
      if (isForeground) checkInBackground();
    });
    checkInBackground();
    const stopQueue = this.queue.startQueue();
    return () => {
      unsubscribeLifecycle();
      stopQueue();
    };
  }

  /** Asks for permission, and turns the setting on only when it is granted. */
  async enableHealth(): Promise<void> {
    await this.permissionMutex.runExclusive(async () => {
      const permission = await this.context.services.health.requestPermission();
      if (permission !== 'granted') return this.reportProblem(permission);
      await this.dismissProblem();
      await this.context.settingsStore.updateSetting('healthEnabled', true);
    });
    this.queue.flushQueue();
  }

  disableHealth(): Promise<void> {
    return this.context.settingsStore.updateSetting('healthEnabled', false);
  }

  dismissProblem(): Promise<void> {
    this.state.setState({ permissionProblem: null });
    return this.storedProblem.removeValue();
  }

  retryWrites(): void {
    this.queue.flushQueue();
  }

  private isEnabled(): boolean {
    return this.context.settingsStore.getSettings().healthEnabled;
  }

  /** Turns the setting off after a denial in the system settings. While it is off, loads the reason. */
  private checkPermission(): Promise<void> {
    return this.permissionMutex.runExclusive(async () => {
      if (this.isEnabled()) {
        const permission = await this.context.services.health.getPermission();
        if (permission !== 'granted') await this.reportProblem(permission);
      } else {
        this.state.setState({ permissionProblem: await this.storedProblem.readValue() });
      }
    });
  }

  private async reportProblem(permissionProblem: PermissionProblem): Promise<void> {
    this.state.setState({ permissionProblem });
    await this.storedProblem.writeValue(permissionProblem);
    await this.disableHealth();
  }

  private async exportSession(session: Session): Promise<null> {
    this.state.setState({ hasWriteFailed: false });
    try {
      await this.checkPermission();
      if (this.isEnabled()) await this.writeWorkout(session);
      return null;
    } catch (error) {
      this.state.setState({ hasWriteFailed: true });
      throw error;
    }
  }

  /** After a crash between the two writes both are repeated, which `saveWorkout` permits. */
  private async writeWorkout({
    id,
    type,
    startedAt,
    endedAt,
    distanceM,
    energyKcal,
  }: Session): Promise<void> {
    const { services, sessionStore } = this.context;
    const start = new Date(startedAt);
    const end = new Date(Math.max(Date.parse(endedAt), start.getTime() + MIN_WORKOUT_DURATION_MS));
    await services.health.saveWorkout(type, start, end, distanceM, energyKcal ?? undefined);
    await sessionStore.updateSession(id, (session) => ({
      ...session,
      healthSaved: true,
      healthPending: false,
      syncState: 'local',
    }));
  }
}
