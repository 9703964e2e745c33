import { parseMotionCsv } from './motion-csv';

describe('parseMotionCsv', () => {
  it.each([
    ['a header', 'time_s,accel_x,accel_y,accel_z\n0,1,-2,9.8\n0.02,1.5,0,9.7\n'],
    ['no header', '0,1,-2,9.8\n0.02,1.5,0,9.7'],
    ['CRLF, spaces and blank lines', 't, x, y, z\r\n0, 1, -2, 9.8\r\n\r\n0.02, 1.5, 0, 9.7\r\n'],
  ])('reads a file with %s', (_, text) => {
    expect(parseMotionCsv(text)).toEqual([
      [0, 1, -2, 9.8],
      [0.02, 1.5, 0, 9.7],
    ]);
  });

  it.each(['0.02,1,2', '0.02,1,,3', '0.02,1,NaN,3'])('names the line of the row %s', (row) => {
    expect(() => parseMotionCsv(`t,x,y,z\n0,1,2,3\n${row}`)).toThrow('Line 3');
  });

  it('rejects a file without samples', () => {
    expect(() => parseMotionCsv('t;x;y;z\n0;1;2;3\n')).toThrow('comma-separated');
  });
});
