import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';
import { SettingsRepository, type StoredSettings } from '@/storage/settings-repository';

export class SettingsStore {
  readonly state = createStore<StoredSettings>(() => ({
    settings: DEFAULT_SETTINGS,
    unreadableNames: [],
  }));
  private readonly repository: SettingsRepository;

  constructor(storage: KeyValueStorage) {
    this.repository = new SettingsRepository(storage);
  }

  async loadSettings(): Promise<void> {
    this.state.setState(await this.repository.readSettings());
  }

  getSettings(): Settings {
    return this.state.getState().settings;
  }

  /** Applies `value` at once. When the write fails, restores the previous value and rejects. */
  async updateSetting<Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
  ): Promise<void> {
    const previousValue = this.getSettings()[name];
    this.applySetting(name, value);
    try {
      await this.repository.writeSetting(name, value);
    } catch (error) {
      this.applySetting(name, previousValue);
      throw error;
    }
    this.state.setState(({ unreadableNames }) => ({
      unreadableNames: unreadableNames.filter((unreadableName) => unreadableName !== name),
    }));
  }

  private applySetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): void {
    this.state.setState({ settings: { ...this.getSettings(), [name]: value } });
  }
}
