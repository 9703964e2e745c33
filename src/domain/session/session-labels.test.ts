import { formatSessionStart, formatSessionTitle } from './session-labels';

describe('session labels', () => {
  const startedAt = '2026-06-12T19:42:00.000Z';

  it('show the local time where the session was paddled', () => {
    expect(formatSessionStart({ startedAt, utcOffsetMin: 720 })).toBe('Sat 13 Jun 2026 · 07:42');
  });

  it.each([
    [720, 'kayak', 'Morning kayak'],
    [-420, 'crew', 'Afternoon row'],
    [0, 'sup', 'Evening SUP'],
    [330, 'kayak', 'Night kayak'],
  ])('name the part of the day at offset %d', (utcOffsetMin, type, expectedTitle) => {
    expect(formatSessionTitle({ startedAt, utcOffsetMin, type })).toBe(expectedTitle);
  });
});
