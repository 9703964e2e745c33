import type { PlanarPoint } from '../geo';
import type { Size } from './viewport';

export const FLAG_LABEL_HEIGHT_PX = 22;
const POLE_LENGTH_PX = 14;
const LABEL_PADDING_PX = 18;
/** A generous mean advance width of the 12 pt label font. */
const CHARACTER_WIDTH_PX = 7.2;
const MAX_LABEL_WIDTH_PX = 132;
const MARGIN_PX = 3;

export interface Rectangle extends PlanarPoint, Size {}

/** A flag whose `anchor` is in pixels. */
export interface FlagPin {
  id: string;
  label: string;
  anchor: PlanarPoint;
}

export interface PositionedFlagPin extends FlagPin {
  /** Null when every candidate collides. The flag is then drawn as a dot. */
  labelBox: Rectangle | null;
}

function listCandidateBoxes({ anchor, label }: FlagPin): Rectangle[] {
  const width = Math.min(MAX_LABEL_WIDTH_PX, label.length * CHARACTER_WIDTH_PX + LABEL_PADDING_PX);
  const height = FLAG_LABEL_HEIGHT_PX;
  const above = anchor.y - POLE_LENGTH_PX - height;
  const below = anchor.y + POLE_LENGTH_PX;
  return [above, below, above - height - 2 * MARGIN_PX].flatMap((y) => [
    { x: anchor.x, y, width, height },
    { x: anchor.x - width, y, width, height },
  ]);
}

function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + MARGIN_PX &&
    second.x < first.x + first.width + MARGIN_PX &&
    first.y < second.y + second.height + MARGIN_PX &&
    second.y < first.y + first.height + MARGIN_PX
  );
}

function isInside({ x, y, width, height }: Rectangle, size: Size): boolean {
  return (
    x >= MARGIN_PX &&
    y >= MARGIN_PX &&
    x + width <= size.width - MARGIN_PX &&
    y + height <= size.height - MARGIN_PX
  );
}

/** Gives each label, in order, the first box inside `size` that overlaps no earlier or reserved box. */
export function layoutFlagLabels(
  pins: readonly FlagPin[],
  size: Size,
  reservedBoxes: readonly Rectangle[],
): PositionedFlagPin[] {
  const occupiedBoxes = [...reservedBoxes];
  return pins.map((pin) => {
    const labelBox = listCandidateBoxes(pin).find(
      (box) => isInside(box, size) && !occupiedBoxes.some((occupied) => hasOverlap(box, occupied)),
    );
    if (labelBox) occupiedBoxes.push(labelBox);
    return { ...pin, labelBox: labelBox ?? null };
  });
}
