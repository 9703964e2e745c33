import { UnreadableSeriesError } from '@/domain/series/series-codec';
import { createTestSession, START_TIME } from '@tests/support/test-data';
import { createTrack } from '@tests/support/test-tracks';

import { analyzeSession } from './session-analysis';

const EIGHT_HOUR_SESSION = createTestSession({
  points: createTrack({ durationSec: 8 * 3600, speedMps: 2 }),
});

function runAnalysis({ session, chunks }, signal = new AbortController().signal) {
  return analyzeSession(session, chunks, signal);
}

describe('analyzeSession', () => {
  it('puts the middle cursor position halfway along a steady route of several chunks', async () => {
    const { route } = await runAnalysis(EIGHT_HOUR_SESSION);

    expect(route.cursorVertices[200]).toEqual({ x: 0, y: expect.closeTo(-28_800, 0) });
  });

  it('charts the heart rate of a session without points', async () => {
    const heartRate = [120, 150].map((bpm, index) => ({ t: START_TIME + index * 5000, bpm }));

    const analysis = await runAnalysis(
      createTestSession({ points: [], heartRate, endTime: START_TIME + 5000 }),
    );

    expect(analysis).toMatchObject({
      route: null,
      charts: { pace: null, cadence: null, heartRate: { minValue: 120, maxValue: 150 } },
    });
  });

  it('stops a long analysis when a timer aborts it', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(runAnalysis(EIGHT_HOUR_SESSION, controller.signal)).rejects.toThrow(/abort/i);
  });

  it('rejects a corrupt chunk', async () => {
    await expect(runAnalysis({ ...createTestSession(), chunks: ['{'] })).rejects.toThrow(
      UnreadableSeriesError,
    );
  });
});
