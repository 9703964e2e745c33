import { formatPosition } from './position-format';

describe('formatPosition', () => {
  it('pads degrees and minutes', () => {
    expect(formatPosition({ lat: 4.1, lon: -2.9361 })).toEqual({
      latitude: '04° 06.000′ N',
      longitude: '002° 56.166′ W',
    });
  });

  it('carries minutes that round to 60 into the degrees', () => {
    expect(formatPosition({ lat: -33.999999, lon: 179.999999 })).toEqual({
      latitude: '34° 00.000′ S',
      longitude: '180° 00.000′ E',
    });
  });
});
