import { range } from 'd3-array';
import dayjs from 'dayjs';

import { buildSession, type EncodedSession } from '@/domain/session/build-session';
import type { SessionStore } from '@/stores/session-store';

import { createSampleSessionInput, type SampleSessionOptions } from './sample-session';
import { createSeededRandom } from './seeded-random';

type Template = Omit<SampleSessionOptions, 'seed' | 'startTime'> & { startHour: number };

const TEMPLATES: Template[] = [
  {
    type: 'kayak',
    source: 'watch',
    routeKind: 'lake',
    startHour: 7,
    durationSec: 3500,
    flagLabels: ['Heron', 'Lunch spot'],
    notes: 'Glassy until the point, then a steady headwind all the way home.',
  },
  { type: 'crew', source: 'watch', routeKind: 'river', startHour: 6, durationSec: 3300 },
  { type: 'sup', source: 'phone', routeKind: 'lake', startHour: 17, durationSec: 2700 },
  {
    type: 'kayak',
    source: 'phone',
    routeKind: 'coast',
    startHour: 10,
    durationSec: 7000,
    flagLabels: ['Seals', 'Sea cave', ''],
  },
  { type: 'sup', source: 'watch', routeKind: 'coast', startHour: 14, durationSec: 3000 },
];

const MEAN_INTERVAL_DAYS = 2.2;
/** Older sessions have fewer samples, so that the history fits in a browser's local storage. */
const SPARSE_INTERVAL_SEC = 15;

/** Returns `sessionCount` sessions that end before `now`, newest first. */
export function createSampleHistory(now: number, sessionCount = 40): EncodedSession[] {
  return range(sessionCount).map((seed) => {
    const generateRandom = createSeededRandom(seed);
    const { startHour, ...template } = TEMPLATES[seed % TEMPLATES.length];
    const start = dayjs(now)
      .startOf('day')
      .subtract(1 + Math.floor(seed * MEAN_INTERVAL_DAYS), 'day')
      .add(startHour * 60 + Math.floor(generateRandom() * 60), 'minute');
    return buildSession(
      createSampleSessionInput({
        ...template,
        seed,
        startTime: start.valueOf(),
        durationSec: Math.round(template.durationSec * (0.75 + generateRandom() * 0.5)),
        sampleIntervalSec: seed < TEMPLATES.length ? 1 : SPARSE_INTERVAL_SEC,
      }),
    );
  });
}

/** Stores those of `samples` that are not stored yet, with one state update. */
export async function storeSampleSessions(
  sessionStore: SessionStore,
  samples: readonly EncodedSession[],
): Promise<void> {
  await sessionStore.writeRecords(({ records, ownerUid }) =>
    samples
      .filter(({ session }) => !records.has(session.id))
      .map(({ session, chunks }) => ({ record: { ...session, ownerUid }, chunks })),
  );
}
