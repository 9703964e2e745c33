import { describeDaylight } from './daylight-outlook';

const LONDON = { lat: 51.51, lon: -0.13 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const TROMSO = { lat: 69.65, lon: 18.96 };

// On 21 June in UTC, London has sunrise at 03:43 and sunset at 20:21.
describe('describeDaylight', () => {
  it('gives sunset and the end of twilight by day', () => {
    expect(describeDaylight(LONDON, Date.UTC(2026, 5, 21, 12), 0)).toEqual({
      title: 'Sunset at 20:21',
      subtitle: 'Light until 21:09',
    });
  });

  it('says that the sun has set during evening twilight', () => {
    expect(describeDaylight(LONDON, Date.UTC(2026, 5, 21, 20, 45), 0)).toEqual({
      title: 'The sun has set',
      subtitle: 'Light until 21:09',
    });
  });

  it('gives the next sunrise after dark', () => {
    expect(describeDaylight(LONDON, Date.UTC(2026, 5, 20, 23), 0)).toEqual({
      title: 'Sunrise at 03:43',
      subtitle: 'Dark until 02:55',
    });
  });

  it('gives a sunset that falls after midnight', () => {
    const { title } = describeDaylight(REYKJAVIK, Date.UTC(2026, 5, 21, 22), 0);

    expect(title).toMatch(/^Sunset at 00:0\d$/);
  });

  it.each([
    ['Midnight sun', Date.UTC(2026, 5, 21, 12)],
    ['Polar night', Date.UTC(2026, 11, 21, 12)],
  ])('says "%s" above the Arctic Circle', (expectedTitle, now) => {
    expect(describeDaylight(TROMSO, now, 60).title).toBe(expectedTitle);
  });
});
