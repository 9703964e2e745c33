import { computeBearingDeg, computeDistanceM, createProjection } from './geo';

describe('computeDistanceM', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    expect(computeDistanceM({ lat: 10, lon: 5 }, { lat: 11, lon: 5 })).toBeCloseTo(111_195, 0);
  });

  it('measures the short way across longitude 180', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(
      222.4,
      1,
    );
  });
});

describe('computeBearingDeg', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('returns the bearing from 0,0 to %o as %d', (to, expectedDeg) => {
    expect(computeBearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(expectedDeg);
  });
});

describe('createProjection', () => {
  it('halves the length of a degree of longitude at latitude 60', () => {
    expect(createProjection({ lat: 60, lon: 0 })({ lat: 60, lon: 0.01 }).x).toBeCloseTo(556, 0);
  });

  it('is continuous across longitude 180', () => {
    expect(createProjection({ lat: 0, lon: 179.999 })({ lat: 0, lon: -179.999 }).x).toBeCloseTo(
      222.4,
      1,
    );
  });
});
