/** A value and the number of consecutive rows that have it. */
type Run = [value: number, length: number];

/** Rounds each row's value to an integer and returns its difference from the previous one. */
export function encodeDeltas<Row>(rows: readonly Row[], getValue: (row: Row) => number): number[] {
  let previous = 0;
  return rows.map((row) => {
    const value = Math.round(getValue(row));
    const delta = value - previous;
    previous = value;
    return delta;
  });
}

export function decodeDeltas(deltas: readonly number[]): Float64Array {
  const values = new Float64Array(deltas.length);
  let sum = 0;
  for (let index = 0; index < deltas.length; index++) {
    sum += deltas[index];
    values[index] = sum;
  }
  return values;
}

export function encodeRuns<Row>(rows: readonly Row[], getValue: (row: Row) => number): Run[] {
  const runs: Run[] = [];
  for (const row of rows) {
    const value = getValue(row);
    const lastRun = runs.at(-1);
    if (lastRun?.[0] === value) lastRun[1] += 1;
    else runs.push([value, 1]);
  }
  return runs;
}

export function countRunRows(runs: readonly Run[]): number {
  return runs.reduce((rowCount, [, length]) => rowCount + length, 0);
}

export function decodeRuns(runs: readonly Run[]): Float64Array {
  const values = new Float64Array(countRunRows(runs));
  let offset = 0;
  for (const [value, length] of runs) {
    values.fill(value, offset, offset + length);
    offset += length;
  }
  return values;
}
