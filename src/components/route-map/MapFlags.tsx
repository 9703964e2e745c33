import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createProjection, type Coordinate } from '@/domain/geo';
import { layoutFlagLabels, type PositionedFlagPin } from '@/domain/map/flag-layout';
import { convertToPixels, type Viewport } from '@/domain/map/viewport';
import type { Flag } from '@/domain/session/session';
import { formatFlagLabel } from '@/domain/session/session-labels';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { listOrnamentBoxes } from './MapOrnaments';

const DOT_SIZE = 10;
const POLE_WIDTH = 1.5;

interface MapFlagsProps {
  flags: readonly Flag[];
  /** The origin of the viewport's projection. */
  origin: Coordinate;
  viewport: Viewport;
}

function FlagMarker({ pin: { anchor, label, labelBox } }: { pin: PositionedFlagPin }): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.textPrimary };
  const dotPosition = { left: anchor.x - DOT_SIZE / 2, top: anchor.y - DOT_SIZE / 2 };
  const dot = (
    <View style={[styles.dot, fill, dotPosition, { borderColor: colors.mapBackground }]} />
  );
  if (!labelBox) return dot;

  const { x, y, width, height } = labelBox;
  const labelCenterY = y + height / 2;
  const poleFrame = {
    left: anchor.x - POLE_WIDTH / 2,
    top: Math.min(anchor.y, labelCenterY),
    height: Math.abs(anchor.y - labelCenterY),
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

export function MapFlags({ flags, origin, viewport }: MapFlagsProps): ReactNode {
  const projectCoordinate = createProjection(origin);
  const pins = flags.map((flag, index) => ({
    id: flag.id,
    label: formatFlagLabel(flag, index),
    anchor: convertToPixels(projectCoordinate(flag), viewport),
  }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {layoutFlagLabels(pins, viewport, listOrnamentBoxes(viewport)).map((pin) => (
        <FlagMarker key={pin.id} pin={pin} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  pole: { position: 'absolute', width: POLE_WIDTH },
  label: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
  },
});
