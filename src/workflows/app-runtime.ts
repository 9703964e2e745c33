import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';
import { SessionStore } from '@/stores/session-store';
import { SettingsStore } from '@/stores/settings-store';

import { AccountManager } from './account/account-manager';
import { HealthExporter } from './health/health-exporter';
import { Recorder } from './recorder/recorder';
import { RecordingAids } from './recording-aids/recording-aids';
import { SessionSaver } from './session-saver';
import { SyncEngine } from './sync/sync-engine';
import { NetworkConnection } from './upload/network-connection';
import { UploadQueue } from './upload/upload-queue';
import { WatchSync } from './watch/watch-sync';
import { WeatherMonitor } from './weather/weather-monitor';
import type { BackgroundWorkflow } from './workflow';

type LoadStatus = 'loading' | 'ready' | 'failed';

/** The stores and long-lived workflows. The entry point creates one, outside React. */
export class AppRuntime {
  readonly loadStatus = createStore<LoadStatus>(() => 'loading');
  readonly settingsStore: SettingsStore;
  readonly sessionStore: SessionStore;
  readonly recorder: Recorder;
  readonly recordingAids: RecordingAids;
  readonly account: AccountManager;
  readonly sync: SyncEngine;
  readonly weather: WeatherMonitor;
  readonly health: HealthExporter;
  readonly networkConnection: NetworkConnection;
  readonly uploadQueue: UploadQueue;
  readonly watch: WatchSync;
  private startup: Promise<void> | null = null;
  private stopWorkflows: Unsubscribe | null = null;

  constructor(readonly services: Services) {
    this.settingsStore = new SettingsStore(services.storage);
    this.sessionStore = new SessionStore(services.storage, services.clock);
    const context = {
      services,
      settingsStore: this.settingsStore,
      sessionStore: this.sessionStore,
    };

    this.weather = new WeatherMonitor(context);
    const sessionSaver = new SessionSaver(context, this.weather);
    this.recorder = new Recorder(services, this.sessionStore, sessionSaver);
    this.recordingAids = new RecordingAids(context, this.recorder);
    this.account = new AccountManager(context);
    this.sync = new SyncEngine(context, this.account);
    this.health = new HealthExporter(context);
    this.networkConnection = new NetworkConnection(context);
    this.uploadQueue = new UploadQueue(context, this.networkConnection);
    this.watch = new WatchSync(context, sessionSaver);

    services.location.setTrackingHandler(async (fixes) => {
      await this.startRuntime();
      if (this.loadStatus.getState() === 'ready') await this.recorder.processFixes(fixes);
    });
  }

  /** Loads stored data and starts the workflows, once. After a failed load, a call tries again. */
  startRuntime(): Promise<void> {
    this.startup ??= this.loadStoredData().then(
      () => {
        this.stopWorkflows = combineSubscriptions(
          this.listWorkflows().map((workflow) => workflow.startWorkflow()),
        );
        this.loadStatus.setState('ready');
      },
      () => {
        this.startup = null;
        this.loadStatus.setState('failed');
      },
    );
    return this.startup;
  }

  stopRuntime(): void {
    this.stopWorkflows?.();
    this.stopWorkflows = null;
  }

  private async loadStoredData(): Promise<void> {
    await Promise.all([
      this.settingsStore.loadSettings(),
      this.sessionStore.loadSessions(),
      this.weather.loadReports(),
    ]);
    await this.recorder.loadInterruptedRecording();
  }

  private listWorkflows(): BackgroundWorkflow[] {
    return [
      this.weather,
      this.recordingAids,
      this.account,
      this.sync,
      this.health,
      this.networkConnection,
      this.uploadQueue,
      this.watch,
    ];
  }
}
