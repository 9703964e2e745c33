import { useStore } from 'zustand';

import type { RecorderState } from '@/workflows/recorder/recorder';

import { useRuntime } from './use-runtime';

/** The state changes on every fix, so select only what the component shows. */
export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().recorder.state, selectValue);
}
