import { createFlag, createTestSession } from '@tests/support/test-data';

import { validateEntries } from './entry-validation';

const { session, chunks: validChunks } = createTestSession({ flags: [createFlag(1, 2, 'Heron')] });

function createEntry(recordOverrides = {}, chunks = validChunks) {
  return { record: { ...session, chunkCount: chunks.length, ...recordOverrides }, chunks };
}

function validateRecord(entry) {
  return validateEntries([entry]).entries[0].record;
}

describe('validateEntries', () => {
  it.each([
    ['null', null, 'invalid', /expected object/],
    ['a path as the id', createEntry({ id: '../other' }), 'invalid', /record\.id/],
    ['501 characters of notes', createEntry({ notes: 'a'.repeat(501) }), 'invalid', /notes/],
    ['a missing chunk', createEntry({ chunkCount: 2 }), 'invalid', /chunkCount/],
    ['a truncated chunk', createEntry({}, ['{"version":1']), 'invalid', /chunkIndex 0/],
    ['a tombstone with chunks', createEntry({ deleted: true }), 'invalid', /tombstone/],
    [
      'the last representable updatedAt',
      createEntry({ updatedAt: '9999-12-31T23:59:59.999Z' }),
      'invalid',
      /updatedAt/,
    ],
    ['an oversized chunk', createEntry({}, ['0'.repeat(1_000_001)]), 'tooLarge', /1000000/],
    [
      '201 chunks',
      createEntry({}, Array(201).fill('')),
      'tooLarge',
      /201 exceeds the limit of 200/,
    ],
    ['10 MB', createEntry({}, Array(10).fill('0'.repeat(1_000_000))), 'tooLarge', /9000000/],
  ])('refuses %s and accepts the entry before it', (_, entry, reason, messagePattern) => {
    const { entries, refusals } = validateEntries([createEntry(), entry]);

    expect(entries).toHaveLength(1);
    expect(refusals).toEqual([
      { entryIndex: 1, reason, message: expect.stringMatching(messagePattern) },
    ]);
  });

  it.each(['syncState', 'uploadState', 'ownerUid', 'conflictNotes'])(
    'drops the device field %s',
    (fieldName) => {
      expect(validateRecord(createEntry())).not.toHaveProperty(fieldName);
    },
  );

  it('keeps no route, flags or notes in a tombstone', () => {
    expect(validateRecord(createEntry({ deleted: true, notes: 'Private' }, []))).toEqual({
      id: session.id,
      updatedAt: session.updatedAt,
      remoteActivityId: null,
      healthSaved: false,
      deleted: true,
    });
  });

  it('replaces a lone surrogate and keeps a surrogate pair', () => {
    expect(validateRecord(createEntry({ notes: '🛶 \uD83D' })).notes).toBe('🛶 \uFFFD');
  });
});
