import { pairs } from 'd3-array';

import type { PlanarPoint } from '../geo';
import type { Polyline } from './polylines';
import type { Rectangle } from './viewport';

const CELL_SIZE_PX = 6;

function getCellIndex(offsetPx: number): number {
  return Math.floor(offsetPx / CELL_SIZE_PX);
}

/** The cells that `lines` cross. A query's cost does not depend on the number of vertices. */
export class OccupancyGrid {
  /** The occupied column indices of each row index. */
  private readonly rows = new Map<number, Set<number>>();

  constructor(lines: readonly Polyline[]) {
    for (const { vertices } of lines) {
      for (const [from, to] of pairs(vertices)) this.markEdge(from, to);
    }
  }

  countOccupiedCells({ x, y, width, height }: Rectangle): number {
    const firstColumn = getCellIndex(x);
    const lastColumn = getCellIndex(x + width);
    let cellCount = 0;
    for (let row = getCellIndex(y); row <= getCellIndex(y + height); row++) {
      for (const column of this.rows.get(row) ?? []) {
        if (column >= firstColumn && column <= lastColumn) cellCount += 1;
      }
    }
    return cellCount;
  }

  private markEdge(from: PlanarPoint, to: PlanarPoint): void {
    const stepCount = getCellIndex(Math.hypot(to.x - from.x, to.y - from.y)) + 1;
    for (let step = 0; step <= stepCount; step++) {
      const column = getCellIndex(from.x + ((to.x - from.x) * step) / stepCount);
      const row = getCellIndex(from.y + ((to.y - from.y) * step) / stepCount);
      this.rows.set(row, (this.rows.get(row) ?? new Set<number>()).add(column));
    }
  }
}
