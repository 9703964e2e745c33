import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createDotStyle } from '@/components/charts/dot-style';
import { AppText } from '@/components/ui/AppText';
import { clampValue } from '@/domain/clamp';
import { createProjection, type Coordinate } from '@/domain/geo';
import {
  layoutFlagLabels,
  type LabelObstacles,
  type PositionedFlagPin,
} from '@/domain/map/flag-layout';
import { convertToPixels, type Viewport } from '@/domain/map/viewport';
import type { Flag } from '@/domain/session/session';
import { formatFlagLabel } from '@/domain/session/session-labels';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

const POLE_WIDTH = 1.5;

interface MapFlagsProps {
  flags: readonly Flag[];
  /** The origin of the viewport's projection. */
  origin: Coordinate;
  viewport: Viewport;
  obstacles: LabelObstacles;
  highlightedFlagId?: string | null;
}

interface FlagMarkerProps {
  pin: PositionedFlagPin;
  isHighlighted: boolean;
}

function FlagMarker({
  pin: { anchor, label, labelBox },
  isHighlighted,
}: FlagMarkerProps): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: isHighlighted ? colors.accent : colors.textPrimary };
  const halo = { backgroundColor: applyOpacity(colors.accent, 0.3), borderColor: colors.accent };
  const position = { transform: [{ translateX: anchor.x }, { translateY: anchor.y }] };
  const dot = (
    <>
      {isHighlighted && <View testID="flag-highlight" style={[styles.halo, halo, position]} />}
      <View style={[styles.dot, fill, position, { borderColor: colors.mapBackground }]} />
    </>
  );
  if (!labelBox) return dot;

  const { x, y, width, height } = labelBox;
  // The pole ends at the middle of the label's nearer side, so it is vertical or horizontal.
  const poleEnd = { x: clampValue(anchor.x, x, x + width), y: y + height / 2 };
  const poleFrame = {
    left: Math.min(anchor.x, poleEnd.x) - POLE_WIDTH / 2,
    top: Math.min(anchor.y, poleEnd.y) - POLE_WIDTH / 2,
    width: Math.abs(anchor.x - poleEnd.x) + POLE_WIDTH,
    height: Math.abs(anchor.y - poleEnd.y) + POLE_WIDTH,
  };
  return (
    <>
      {dot}
      <View style={[styles.pole, fill, poleFrame]} />
      <View
        style={[
          styles.label,
          fill,
          { left: x - POLE_WIDTH / 2, top: y, width: width + POLE_WIDTH, height },
        ]}
      >
        <AppText variant="small" color="background" numberOfLines={1} maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </View>
    </>
  );
}

export function MapFlags({
  flags,
  origin,
  viewport,
  obstacles,
  highlightedFlagId,
}: MapFlagsProps): ReactNode {
  const projectCoordinate = createProjection(origin);
  const pins = flags.map((flag, index) => ({
    id: flag.id,
    label: formatFlagLabel(flag, index),
    anchor: convertToPixels(projectCoordinate(flag), viewport),
  }));
  // The highlighted flag is laid out first, so that it has a label even in a cluster.
  const orderedPins = [
    ...pins.filter(({ id }) => id === highlightedFlagId),
    ...pins.filter(({ id }) => id !== highlightedFlagId),
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {layoutFlagLabels(orderedPins, viewport, obstacles).map((pin) => (
        <FlagMarker key={pin.id} pin={pin} isHighlighted={pin.id === highlightedFlagId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  dot: { ...createDotStyle(11), position: 'absolute', borderWidth: 1 },
  halo: { ...createDotStyle(30), position: 'absolute', borderWidth: 1.5 },
  pole: { position: 'absolute' },
  label: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
  },
});
