import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { formatBandPaths, type RouteDrawing } from '@/domain/map/route-geometry';
import { useTheme } from '@/themes/theme-context';

import { ROUTE_STROKE, ROUTE_WIDTH_PX } from './MapCanvas';
import { FinishMarker, StartMarker } from './MapMarkers';

const ROUTE_OFFSET_PX = 2;

/** The SVG elements of a saved route: one path for each pace band, and its two ends. */
export function RouteLine({ drawing }: { drawing: RouteDrawing }): ReactNode {
  const { paceBands } = useTheme();
  return (
    <>
      {formatBandPaths(drawing.lines, ROUTE_OFFSET_PX).map(
        (path, bandIndex) =>
          path !== '' && (
            <Path
              key={bandIndex}
              testID={`pace-band-${bandIndex}`}
              d={path}
              stroke={paceBands[bandIndex]}
              strokeWidth={ROUTE_WIDTH_PX}
              {...ROUTE_STROKE}
            />
          ),
      )}
      <FinishMarker {...drawing.finish} />
      <StartMarker {...drawing.start} />
    </>
  );
}
