import fc from 'fast-check';

import { computeScaleBar } from './scale-bar';

describe('computeScaleBar', () => {
  it.each([
    [0.1, 'km', '5 m', 50],
    [2.5, 'km', '200 m', 80],
    [10, 'km', '500 m', 50],
    [12.5, 'km', '1 km', 80],
    [400, 'km', '20 km', 50],
    [1, 'mi', '200 ft', 60.96],
    [10, 'mi', '2,000 ft', 60.96],
    [20, 'mi', '1 mi', 80.47],
  ])('at %d m a pixel in %s shows %s', (metersPerPixel, distanceUnit, label, lengthPx) => {
    expect(computeScaleBar(metersPerPixel, distanceUnit)).toEqual({
      label,
      lengthPx: expect.closeTo(lengthPx),
    });
  });

  it('is between 36 and 90 pixels long at every scale', () => {
    const scales = fc.double({ min: 0.1, max: 10_000, noNaN: true });
    fc.assert(
      fc.property(scales, fc.constantFrom('km', 'mi'), (metersPerPixel, distanceUnit) => {
        const lengthPx = Math.round(computeScaleBar(metersPerPixel, distanceUnit).lengthPx);
        expect(lengthPx).toBeGreaterThanOrEqual(36);
        expect(lengthPx).toBeLessThanOrEqual(90);
      }),
    );
  });
});
