import fc from 'fast-check';

import { createTestSession } from '@tests/support/test-data';

import { mergeRecords } from './merge';
import { syncedRecordSchema } from './synced-record';

const EARLIER = '2026-06-13T08:00:00.000Z';
const LATER = '2026-06-13T08:00:00.001Z';
const { session } = createTestSession();

function createRecord(overrides) {
  return syncedRecordSchema.parse({ ...session, updatedAt: EARLIER, ...overrides });
}

const recordArbitrary = fc
  .record({
    updatedAt: fc.constantFrom(EARLIER, LATER),
    deleted: fc.boolean(),
    notes: fc.constantFrom('', 'Calm', 'Windy'),
    type: fc.constantFrom('kayak', 'sup'),
    remoteActivityId: fc.constantFrom(null, '9', '10', 'a'),
    healthSaved: fc.boolean(),
  })
  .map(createRecord);

describe('mergeRecords', () => {
  it('keeps the version with the later updatedAt', () => {
    const older = createRecord({ notes: 'Windy' });
    const newer = createRecord({ notes: 'Calm', updatedAt: LATER });

    expect(mergeRecords(older, newer).notes).toBe('Calm');
  });

  it('keeps a later edit over a tombstone', () => {
    const merged = mergeRecords(
      createRecord({ deleted: true }),
      createRecord({ updatedAt: LATER }),
    );

    expect(merged.deleted).toBe(false);
  });

  it('keeps the tombstone in a tie', () => {
    expect(mergeRecords(createRecord({}), createRecord({ deleted: true })).deleted).toBe(true);
  });

  it('keeps the set-once fields of the losing version', () => {
    const older = createRecord({ remoteActivityId: '42', healthSaved: true });

    expect(mergeRecords(older, createRecord({ updatedAt: LATER }))).toMatchObject({
      updatedAt: LATER,
      remoteActivityId: '42',
      healthSaved: true,
    });
  });

  it('is commutative', () => {
    fc.assert(
      fc.property(recordArbitrary, recordArbitrary, (first, second) => {
        expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(recordArbitrary, recordArbitrary, recordArbitrary, (first, second, third) => {
        expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
          mergeRecords(first, mergeRecords(second, third)),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
