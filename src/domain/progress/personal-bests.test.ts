import { createSummary } from '@tests/support/progress-data';

import { listPersonalBests, listSessionBests } from './personal-bests';

function findResult(sessions, category) {
  return listPersonalBests(sessions, 'kayak').find((best) => best.category === category).result;
}

describe('listPersonalBests', () => {
  it('has five distances and the longest paddle', () => {
    const categories = listPersonalBests([], 'kayak').map(({ category }) => category);

    expect(categories).toEqual([500, 1000, 2000, 5000, 10_000, 'longest']);
  });

  it('takes each distance from the session that was fastest over it', () => {
    const sessions = [
      createSummary(2, { 500: 150, 1000: 370 }),
      createSummary(1, { 500: 170, 1000: 350 }),
    ];

    expect(findResult(sessions, 500)).toEqual({ session: sessions[0], value: 150 });
    expect(findResult(sessions, 1000)).toEqual({ session: sessions[1], value: 350 });
  });

  it('finds the longest paddle', () => {
    const sessions = [createSummary(2, {}), createSummary(1, {}, { distanceM: 9000 })];

    expect(findResult(sessions, 'longest')).toEqual({ session: sessions[1], value: 9000 });
  });

  it('ignores other paddle types', () => {
    expect(findResult([createSummary(1, { 500: 100 }, { type: 'crew' })], 500)).toBeUndefined();
  });

  it('leaves a tie with the earlier session', () => {
    const sessions = [createSummary(2, { 500: 149.9999 }), createSummary(1, { 500: 150 })];

    expect(findResult(sessions, 500).session).toBe(sessions[1]);
  });

  it('does not count a session under 50 m as the longest', () => {
    expect(findResult([createSummary(1, {}, { distanceM: 20 })], 'longest')).toBeUndefined();
  });
});

describe('listSessionBests', () => {
  const sessions = [
    createSummary(3, { 500: 155 }),
    createSummary(2, { 500: 150 }),
    createSummary(1, { 500: 170 }, { distanceM: 0 }),
  ];

  it('compares a best with earlier sessions only', () => {
    expect(listSessionBests(sessions, sessions[1])).toContainEqual({
      category: 500,
      value: 150,
      previousValue: 170,
    });
  });

  it('omits a best that a later session has beaten', () => {
    expect(listSessionBests(sessions, sessions[2])).toEqual([]);
  });
});
