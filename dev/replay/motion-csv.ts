const COLUMN_COUNT = 4;

/** Time in seconds, then acceleration along x, y and z in m/s². */
type MotionRow = number[];

function parseCells(line: string): number[] {
  return line.split(',').map((cell) => (cell.trim() === '' ? NaN : Number(cell)));
}

/** Parses `time_s,accel_x,accel_y,accel_z` rows. A header and blank lines are optional. */
export function parseMotionCsv(text: string): MotionRow[] {
  const rows: MotionRow[] = [];
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const cells = parseCells(line);
    const isHeader = rows.length === 0 && cells.every(Number.isNaN);
    if (isHeader || line.trim() === '') continue;
    if (cells.length !== COLUMN_COUNT || !cells.every(Number.isFinite)) {
      throw new Error(`Line ${index + 1} is not ${COLUMN_COUNT} comma-separated numbers`);
    }
    rows.push(cells);
  }
  if (rows.length === 0) throw new Error(`No line has ${COLUMN_COUNT} comma-separated numbers`);
  return rows;
}
