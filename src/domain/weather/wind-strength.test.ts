import { classifyWindStrength } from './wind-strength';

describe('classifyWindStrength', () => {
  it.each([
    [5.4, 7.9, 'light'],
    [5.5, null, 'moderate'],
    [3, 8, 'moderate'],
    [8, 9, 'strong'],
    [3, 10.8, 'strong'],
    [null, 12, 'strong'],
    [null, 3, null],
  ])('classifies windMps %s with gustMps %s as %s', (windMps, gustMps, expected) => {
    expect(classifyWindStrength({ windMps, gustMps, windDirDeg: 0 })).toBe(expected);
  });
});
