import { useCallback, useSyncExternalStore } from 'react';

import { combineSubscriptions } from '@/services/unsubscribe';
import type { RecorderState } from '@/workflows/recorder/recorder';

import { useRuntime } from './use-runtime';

/**
 * The state changes on every fix, so select only what the component shows. To save battery, a
 * change causes no render while the app is in the background.
 */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  const { recorder, services } = useRuntime();
  const subscribe = useCallback(
    (notifyChange: () => void) => {
      const notifyInForeground = (): void => {
        if (services.appLifecycle.isForeground()) notifyChange();
      };
      return combineSubscriptions([
        recorder.state.subscribe(notifyInForeground),
        services.appLifecycle.addListener(notifyInForeground),
      ]);
    },
    [recorder, services],
  );
  return useSyncExternalStore(subscribe, () => selectValue(recorder.state.getState()));
}
