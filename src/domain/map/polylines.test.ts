import { range } from 'd3-array';

import {
  clipPolyline,
  countVertices,
  formatPath,
  offsetVertices,
  simplifyPolylines,
} from './polylines';

function createLine(...coordinates) {
  return { vertices: coordinates.map(([x, y]) => ({ x, y })) };
}

describe('simplifyPolylines', () => {
  it('removes detail below the tolerance and keeps a corner', () => {
    const line = createLine([0, 0], [50, 0.5], [100, 0], [100, 100]);

    expect(simplifyPolylines([line], 1, 100)).toEqual([createLine([0, 0], [100, 0], [100, 100])]);
  });

  it('keeps the turn of an exact out-and-back', () => {
    const line = createLine([0, 0], [50, 0], [100, 0], [50, 0], [0, 0]);

    expect(simplifyPolylines([line], 1, 100)).toEqual([createLine([0, 0], [100, 0], [0, 0])]);
  });

  it('raises the tolerance until maxVertexCount is met', () => {
    const zigzag = createLine(...range(1000).map((index) => [index * 10, (index % 2) * 30]));

    expect(countVertices(simplifyPolylines([zigzag], 1, 100))).toBeLessThanOrEqual(100);
  });

  it('drops lines when their ends alone exceed maxVertexCount', () => {
    const lines = range(80).map((index) => createLine([index, 0], [index, 10]));

    expect(simplifyPolylines(lines, 1, 100)).toHaveLength(50);
  });
});

describe('clipPolyline', () => {
  const bounds = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

  it('splits a line that leaves the bounds and returns', () => {
    const line = createLine([5, 2], [20, 2], [30, 5], [20, 8], [5, 8]);

    expect(clipPolyline(line, bounds)).toEqual([
      createLine([5, 2], [20, 2]),
      createLine([20, 8], [5, 8]),
    ]);
  });

  it('keeps an edge that crosses the bounds with both ends outside', () => {
    const line = createLine([-50, 5], [50, 5]);

    expect(clipPolyline(line, bounds)).toEqual([line]);
  });

  it('returns no parts for a line outside the bounds', () => {
    expect(clipPolyline(createLine([0, 20], [10, 30]), bounds)).toEqual([]);
  });
});

describe('offsetVertices', () => {
  it('moves an eastbound line down the screen', () => {
    const { vertices } = createLine([0, 0], [10, 0], [30, 0]);

    expect(offsetVertices(vertices, 2)).toEqual(createLine([0, 2], [10, 2], [30, 2]).vertices);
  });

  it('does not move a line of zero length', () => {
    const { vertices } = createLine([3, 4], [3, 4]);

    expect(offsetVertices(vertices, 2)).toEqual(vertices);
  });
});

describe('formatPath', () => {
  it('starts a subpath for each line', () => {
    const lines = [createLine([0, 0], [1.26, 2]), createLine([5, 5], [6, 6])];

    expect(formatPath(lines)).toBe('M0.0 0.0L1.3 2.0M5.0 5.0L6.0 6.0');
  });
});
