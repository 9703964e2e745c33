import { computeBounds, convertToPixels, EMPTY_BOUNDS, fitViewport } from './viewport';

const SIZE = { width: 400, height: 300 };

describe('fitViewport', () => {
  it('puts the ends of a wide route at the padding', () => {
    const viewport = fitViewport({ minX: 0, minY: 0, maxX: 3000, maxY: 100 }, SIZE, 50);

    expect(convertToPixels({ x: 0, y: 50 }, viewport)).toEqual({ x: 50, y: 150 });
    expect(convertToPixels({ x: 3000, y: 50 }, viewport)).toEqual({ x: 350, y: 150 });
  });

  it('takes its scale from the height for a north-south line', () => {
    const viewport = fitViewport({ minX: 0, minY: 0, maxX: 0, maxY: 1000 }, SIZE, 50);

    expect(viewport.metersPerPixel).toBe(5);
  });

  it('centres one point and shows 120 m around it', () => {
    const viewport = fitViewport(computeBounds([{ x: 7, y: 9 }]), SIZE, 50);

    expect(viewport).toMatchObject({ center: { x: 7, y: 9 }, metersPerPixel: 0.6 });
  });

  it('centres empty bounds on the origin', () => {
    expect(fitViewport(EMPTY_BOUNDS, SIZE, 50)).toMatchObject({
      center: { x: 0, y: 0 },
      metersPerPixel: 0.6,
    });
  });

  it('uses half of a view that is smaller than its padding', () => {
    const bounds = { minX: 0, minY: 0, maxX: 300, maxY: 300 };

    expect(fitViewport(bounds, { width: 60, height: 60 }, 50).metersPerPixel).toBe(10);
  });
});
