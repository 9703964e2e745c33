import { countPageEntries } from './protocol';

describe('countPageEntries', () => {
  it.each([
    ['no entries', [], 0],
    ['entries that total exactly 2,000,000', [1_500_000, 500_000], 2],
    ['a third entry that passes 2,000,000', [1_500_000, 500_000, 1], 2],
    ['a first entry that is larger than a page', [8_000_000, 1], 1],
    ['51 small entries', Array(51).fill(1), 50],
  ])('counts the first page of %s', (_, entrySizes, expectedCount) => {
    expect(countPageEntries(entrySizes)).toBe(expectedCount);
  });
});
