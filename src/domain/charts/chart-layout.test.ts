import { computePaceAxis, computeSensorAxis, layoutChart } from './chart-layout';

describe('computeSensorAxis', () => {
  it('runs from the highest value down to the lowest', () => {
    expect(computeSensorAxis({ minValue: 110, maxValue: 165 })).toEqual({
      topValue: 165,
      bottomValue: 110,
    });
  });

  it('spans a tenth of a constant value', () => {
    expect(computeSensorAxis({ minValue: 60, maxValue: 60 })).toEqual({
      topValue: 63,
      bottomValue: 57,
    });
  });

  it('has a span and no negative end for a constant 0', () => {
    expect(computeSensorAxis({ minValue: 0, maxValue: 0 })).toEqual({
      topValue: 1,
      bottomValue: 0,
    });
  });
});

describe('computePaceAxis', () => {
  it('has the fastest pace at the top and leaves out a near stop', () => {
    const cursorValues = [300, null, 3000, ...Array(20).fill(400)];

    expect(computePaceAxis({ minValue: 300, maxValue: 3000, cursorValues })).toEqual({
      topValue: 300,
      bottomValue: 500,
    });
  });
});

describe('layoutChart', () => {
  const series = {
    runs: [
      [
        { t: 0, value: 100 },
        { t: 20_000, value: 200 },
      ],
      [
        { t: 80_000, value: 150 },
        { t: 100_000, value: 0 },
      ],
    ],
    cursorValues: [100, null, 0],
  };
  const timeline = { startTime: 0, durationSec: 100, cursorTimes: [0, 50_000, 100_000] };
  const layout = layoutChart(
    series,
    timeline,
    { topValue: 200, bottomValue: 100 },
    { width: 200, height: 120 },
  );

  it('draws one subpath a run, within the axis', () => {
    expect(layout.linePath).toBe('M0,110L40,10M160,60L200,110');
  });

  it('hides the cursor dot in a gap', () => {
    expect(layout.cursorDotPositions).toEqual([{ x: 0, y: 110 }, null, { x: 200, y: 110 }]);
  });
});
