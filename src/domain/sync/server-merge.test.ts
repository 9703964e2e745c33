import { createTestSession } from '@tests/support/test-data';

import { planPush } from './server-merge';

const { session, chunks } = createTestSession();
const storedState = {
  records: new Map([[session.id, { record: session, changedAt: 5000 }]]),
  lastChangedAt: 5000,
};

describe('planPush', () => {
  it('assigns increasing change times when the server clock is behind the last one', () => {
    const entries = [createTestSession(), createTestSession()].map((encoded) => ({
      record: encoded.session,
      chunks,
    }));

    const { writes } = planPush(entries, storedState, 1000);

    expect(writes.map(({ changedAt }) => changedAt)).toEqual([5001, 5002]);
  });

  it('plans no write for a repeated push', () => {
    expect(planPush([{ record: session, chunks }], storedState, 9000).writes).toEqual([]);
  });

  it('keeps the stored series when an older version adds a set-once field', () => {
    const record = { ...session, updatedAt: '2020-01-01T00:00:00.000Z', healthSaved: true };

    expect(planPush([{ record, chunks }], storedState, 9000).writes).toEqual([
      { record: { ...session, healthSaved: true }, changedAt: 9000, chunks: null },
    ]);
  });
});
