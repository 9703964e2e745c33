import { parseJson } from '@/domain/json';
import { settingsSchema, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

import { buildKey } from './storage-keys';

export interface StoredSettings {
  settings: Settings;
  /** Settings whose stored value fails validation. They read as their default and stay stored. */
  unreadableNames: (keyof Settings)[];
}

const SETTING_NAMES = settingsSchema.keyof().options;

function buildSettingKey(name: keyof Settings): string {
  return buildKey('settings', name);
}

/** Stores each setting under its own key, so one corrupt value affects no other. */
export class SettingsRepository {
  constructor(private readonly storage: KeyValueStorage) {}

  async readSettings(): Promise<StoredSettings> {
    const texts = new Map(await this.storage.multiGet(SETTING_NAMES.map(buildSettingKey)));
    const values: Record<string, unknown> = {};
    const unreadableNames: (keyof Settings)[] = [];
    for (const name of SETTING_NAMES) {
      const text = texts.get(buildSettingKey(name));
      if (typeof text !== 'string') continue;
      values[name] = parseJson<unknown>(text, settingsSchema.shape[name]);
      if (values[name] === undefined) unreadableNames.push(name);
    }
    return { settings: settingsSchema.parse(values), unreadableNames };
  }

  writeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    return this.storage.setItem(buildSettingKey(name), JSON.stringify(value));
  }
}
