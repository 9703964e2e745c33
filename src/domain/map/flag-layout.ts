import { least } from 'd3-array';

import type { PlanarPoint } from '../geo';
import { OccupancyGrid } from './occupancy-grid';
import type { Polyline } from './polylines';
import type { Rectangle, Size } from './viewport';

const LABEL_HEIGHT_PX = 22;
const POLE_LENGTH_PX = 14;
const LABEL_PADDING_PX = 14;
/** Generous mean advance widths of the 12 pt label font. */
const CHARACTER_WIDTH_PX = 6.8;
const WIDE_CHARACTER_WIDTH_PX = 12;
const WIDE_CHARACTERS = /[A-Zmw\u2600-\uD7AF]/g;
const MAX_LABEL_WIDTH_PX = 132;
const MARGIN_PX = 3;
const MARKER_RADIUS_PX = 6;
/** Exceeds the cell count of any label, so covering the route is preferred to covering a marker. */
const COVERED_MARKER_COST = 1000;

/** What labels avoid, in pixels. */
export interface LabelObstacles {
  /** Never covered. */
  reservedBoxes: readonly Rectangle[];
  /** The centres of markers, which are covered only when every other box is taken. */
  markers: readonly PlanarPoint[];
  /** Covered as little as possible. */
  lines: readonly Polyline[];
}

/** A flag whose `anchor` is in pixels. */
interface FlagPin {
  id: string;
  label: string;
  anchor: PlanarPoint;
}

export interface PositionedFlagPin extends FlagPin {
  /** Null when every candidate collides. The flag is then drawn as a dot. */
  labelBox: Rectangle | null;
}

function estimateTextWidthPx(text: string): number {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH_PX + (text.length - wideCount) * CHARACTER_WIDTH_PX;
}

/** Returns the boxes that the flag's pole can reach, in order of preference. */
function listCandidateBoxes({ anchor, label }: FlagPin): Rectangle[] {
  const width = Math.min(MAX_LABEL_WIDTH_PX, estimateTextWidthPx(label) + LABEL_PADDING_PX);
  const height = LABEL_HEIGHT_PX;
  const above = anchor.y - POLE_LENGTH_PX - height;
  const below = anchor.y + POLE_LENGTH_PX;
  const level = anchor.y - height / 2;
  return [
    { x: anchor.x, y: above },
    { x: anchor.x - width, y: above },
    { x: anchor.x + POLE_LENGTH_PX, y: level },
    { x: anchor.x - POLE_LENGTH_PX - width, y: level },
    { x: anchor.x, y: below },
    { x: anchor.x - width, y: below },
  ].map((corner) => ({ ...corner, width, height }));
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

function createMarkerBox({ x, y }: PlanarPoint): Rectangle {
  const sidePx = 2 * MARKER_RADIUS_PX;
  return { x: x - MARKER_RADIUS_PX, y: y - MARKER_RADIUS_PX, width: sidePx, height: sidePx };
}

/**
 * Returns the pins that are inside `size`. Each label, in order, gets the box that covers least
 * among those that overlap no earlier label and no reserved box.
 */
export function layoutFlagLabels(
  pins: readonly FlagPin[],
  size: Size,
  { reservedBoxes, markers, lines }: LabelObstacles,
): PositionedFlagPin[] {
  const viewBox = { x: 0, y: 0, width: size.width, height: size.height };
  const visiblePins = pins.filter(({ anchor }) => hasOverlap(createMarkerBox(anchor), viewBox));
  if (visiblePins.length === 0) return [];

  const routeGrid = new OccupancyGrid(lines);
  const markerBoxes = [...markers, ...visiblePins.map(({ anchor }) => anchor)].map(createMarkerBox);
  const computeCost = (box: Rectangle): number =>
    routeGrid.countOccupiedCells(box) +
    COVERED_MARKER_COST * markerBoxes.filter((markerBox) => hasOverlap(box, markerBox)).length;

  const occupiedBoxes = [...reservedBoxes];
  return visiblePins.map((pin) => {
    const freeBoxes = listCandidateBoxes(pin).filter(
      (box) => isInside(box, size) && !occupiedBoxes.some((occupied) => hasOverlap(box, occupied)),
    );
    const labelBox = least(freeBoxes, computeCost) ?? null;
    if (labelBox) occupiedBoxes.push(labelBox);
    return { ...pin, labelBox };
  });
}
