import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { PlanarPoint } from '@/domain/geo';
import { useTheme } from '@/themes/theme-context';

export function StartMarker({ x, y }: PlanarPoint): ReactNode {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={6.5} fill={colors.success} stroke="#FFFFFF" strokeWidth={2} />;
}

export function FinishMarker({ x, y }: PlanarPoint): ReactNode {
  const { colors } = useTheme();
  return (
    <Rect
      x={x - 5.5}
      y={y - 5.5}
      width={11}
      height={11}
      rx={2.5}
      fill={colors.mapBackground}
      stroke={colors.textPrimary}
      strokeWidth={2}
    />
  );
}

/** An arrow along `courseDeg`, or a dot when the course is unknown. */
export function PositionMarker({
  x,
  y,
  courseDeg,
}: PlanarPoint & { courseDeg: number | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${Math.round(courseDeg ?? 0)})`}
    >
      <Circle r={19} fill={colors.accent} fillOpacity={0.25} />
      {courseDeg === null ? (
        <Circle r={6} fill={colors.textPrimary} />
      ) : (
        <Path d="M0 -11L8 9L0 5L-8 9Z" fill={colors.textPrimary} />
      )}
    </G>
  );
}
