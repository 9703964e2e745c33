import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useRuntime } from './use-runtime';
import { STORAGE_ERROR_MESSAGE, useToast } from './use-toast';

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore.state, (state) => state.settings);
}

/** Returns one setting and its setter. The setter reports a failed write to the user. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useRuntime();
  const showToast = useToast();
  const value = useStore(settingsStore.state, (state) => state.settings[name]);
  const setValue = (nextValue: Settings[Name]): void => {
    settingsStore.updateSetting(name, nextValue).catch(() => showToast(STORAGE_ERROR_MESSAGE));
  };
  return [value, setValue];
}
