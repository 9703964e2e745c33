import { createFixes, createTestSession } from '@tests/support/test-data';
import { getRecorderState, startRecording } from '@tests/support/test-recorder';
import {
  captureCrashStates,
  deliverFixes,
  restartRuntime,
  startTestRuntime,
} from '@tests/support/test-runtime';

const listSessions = (runtime) => runtime.sessionStore.state.getState().sessions;
const listKeys = (runtime, pattern) =>
  [...runtime.services.storage.entries.keys()].filter((key) => pattern.test(key));

/** Returns `describeRuntime` of a restart from each state that a crash during `action` can leave. */
async function describeRestarts(runtime, action, describeRuntime) {
  const descriptions = [];
  for (const entries of await captureCrashStates(runtime.services.storage, action)) {
    descriptions.push(await describeRuntime(await restartRuntime(runtime, entries)));
  }
  return descriptions;
}

async function listStoredPointCounts(runtime) {
  const allSeries = await Promise.all(
    listSessions(runtime).map((session) => runtime.sessionStore.readSeries(session)),
  );
  return allSeries.map(({ points }) => points.length);
}

async function startWithSession() {
  const runtime = await startTestRuntime();
  await runtime.sessionStore.addSession(createTestSession({ notes: 'Before' }));
  return { runtime, sessionId: listSessions(runtime)[0].id };
}

describe('a crash at any storage write', () => {
  it('of a recording keeps every fix that was written', async () => {
    const runtime = await startRecording();
    const fixes = createFixes({ durationSec: 250 });
    const recordFixes = async () => {
      for (const fix of fixes) await deliverFixes(runtime.services, [fix]);
    };
    const pointCounts = await describeRestarts(
      runtime,
      recordFixes,
      (restarted) => getRecorderState(restarted).recording.pointCount,
    );
    expect(pointCounts).toEqual([0, ...fixes.map((_, index) => index + 1)]);
  });

  it('of a flag or a pause keeps every action that was written', async () => {
    const runtime = await startRecording(10);
    const performActions = async () => {
      await runtime.recorder.labelFlag((await runtime.recorder.dropFlag()).id, 'Heron');
      await runtime.recorder.pauseRecording();
    };
    const states = await describeRestarts(runtime, performActions, (restarted) => {
      const { state, flags } = getRecorderState(restarted).recording;
      return [state, ...flags.map(({ label }) => label)];
    });
    expect(states).toEqual([
      ['recording'],
      ['recording', ''],
      ['recording', 'Heron'],
      ['paused', 'Heron'],
    ]);
  });

  it('of a save ends in exactly one whole session and no journal', async () => {
    const runtime = await startRecording(400);
    const outcomes = await describeRestarts(
      runtime,
      () => runtime.recorder.finishRecording(),
      async (restarted) => {
        if (getRecorderState(restarted).isInterrupted) await restarted.recorder.finishRecording();
        return {
          pointCounts: await listStoredPointCounts(restarted),
          journalKeys: listKeys(restarted, /journal|recordings/),
        };
      },
    );
    // The initial state, three writes, and the removal of four journal chunks and the header.
    expect(outcomes).toEqual(Array(9).fill({ pointCounts: [401], journalKeys: [] }));
  });

  it('of an edit leaves the old or the new notes', async () => {
    const { runtime, sessionId } = await startWithSession();
    const editNotes = () => runtime.sessionStore.editSession(sessionId, () => ({ notes: 'After' }));
    expect(
      await describeRestarts(runtime, editNotes, (restarted) => listSessions(restarted)[0].notes),
    ).toEqual(['Before', 'After']);
  });

  it('of a delete leaves the whole session or none of it', async () => {
    const { runtime, sessionId } = await startWithSession();
    const outcomes = await describeRestarts(
      runtime,
      () => runtime.sessionStore.deleteSession(sessionId),
      (restarted) => [listSessions(restarted).length, listKeys(restarted, /series/).length],
    );
    expect(outcomes).toEqual([
      [1, 1],
      [0, 0],
      [0, 0],
    ]);
  });
});
