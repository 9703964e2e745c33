import { createFixes } from './test-data';
import { deliverFixes, startTestRuntime } from './test-runtime';

/** Starts a kayak recording on a fresh install, and delivers `durationSec` of fixes at 2.5 m/s. */
export async function startRecording(durationSec = 0) {
  const runtime = await startTestRuntime();
  await runtime.recorder.startRecording('kayak');
  if (durationSec > 0) await deliverFixes(runtime.services, createFixes({ durationSec }));
  return runtime;
}

/** Finishes the recording and returns the saved session. */
export async function finishRecording({ recorder, sessionStore }) {
  return sessionStore.findSession(await recorder.finishRecording());
}

export function getRecorderState({ recorder }) {
  return recorder.state.getState();
}
