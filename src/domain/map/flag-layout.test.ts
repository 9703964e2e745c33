import { cross, range } from 'd3-array';

import { layoutFlagLabels } from './flag-layout';

const SIZE = { width: 400, height: 300 };
const NO_OBSTACLES = { reservedBoxes: [], markers: [], lines: [] };

function createPin(x, y, label = 'Heron') {
  return { id: `${x},${y}`, label, anchor: { x, y } };
}

function layoutLabel(pin, obstacles = {}) {
  return layoutFlagLabels([pin], SIZE, { ...NO_OBSTACLES, ...obstacles })[0].labelBox;
}

function containsPoint(box, { x, y }) {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

describe('layoutFlagLabels', () => {
  it('prefers the box above and to the right of the flag', () => {
    expect(layoutLabel(createPin(200, 150))).toMatchObject({ x: 200, y: 114 });
  });

  it('keeps a 60-character label in a corner inside the map', () => {
    const box = layoutLabel(createPin(390, 5, 'a'.repeat(60)));

    expect(box.x + box.width).toBeLessThanOrEqual(400);
    expect(box.y).toBeGreaterThanOrEqual(0);
  });

  it('gives capital letters more width', () => {
    expect(layoutLabel(createPin(200, 150, 'SEALS')).width).toBeGreaterThan(
      layoutLabel(createPin(200, 150, 'seals')).width,
    );
  });

  it('avoids the route', () => {
    const northEastLine = {
      vertices: [
        { x: 200, y: 150 },
        { x: 300, y: 50 },
      ],
    };

    const box = layoutLabel(createPin(200, 150), { lines: [northEastLine] });

    expect(
      range(100).filter((offset) => containsPoint(box, { x: 200 + offset, y: 150 - offset })),
    ).toEqual([]);
  });

  it('avoids a marker when every box covers the route', () => {
    const marker = { x: 220, y: 125 };
    const lines = range(0, 300, 4).map((y) => ({
      vertices: [
        { x: 0, y },
        { x: 400, y },
      ],
    }));

    const box = layoutLabel(createPin(200, 150), { markers: [marker], lines });

    expect(containsPoint(box, marker)).toBe(false);
  });

  it('omits the label when every box is reserved', () => {
    expect(
      layoutLabel(createPin(200, 150), { reservedBoxes: [{ x: 0, y: 0, ...SIZE }] }),
    ).toBeNull();
  });

  it('lets no two labels of a cluster overlap', () => {
    const pins = range(30).map((index) => createPin(180 + index, 140 + index));

    const boxes = layoutFlagLabels(pins, SIZE, NO_OBSTACLES).flatMap((pin) => pin.labelBox ?? []);

    const overlappingPairs = cross(boxes, boxes).filter(
      ([first, second]) =>
        first !== second &&
        Math.abs(first.x - second.x) < first.width &&
        Math.abs(first.y - second.y) < first.height,
    );
    expect(boxes.length).toBeGreaterThan(3);
    expect(overlappingPairs).toEqual([]);
  });

  it('omits a flag that is outside the map', () => {
    expect(layoutFlagLabels([createPin(200, 320)], SIZE, NO_OBSTACLES)).toEqual([]);
  });
});
