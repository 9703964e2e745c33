import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { ROUTE_STROKE } from '@/components/route-map/MapCanvas';
import { useTheme } from '@/themes/theme-context';

/** The strokes of assets/route-mark.svg, from slow to fast. */
const BAND_PATHS = [
  'M196 372C232 500 262 700 346 700',
  'M346 700C430 700 432 452 512 452',
  'M512 452C592 452 594 700 674 700',
  'M674 700C726 700 756 610 782 510',
  'M782 510C798 448 812 386 828 330',
];

/** The app's mark as vectors, which unlike an image need not load before a capture. */
export function WakelineMark({ size }: { size: number }): ReactNode {
  const { colors, paceBands } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="140 120 770 770" aria-hidden>
      {BAND_PATHS.map((path, bandIndex) => (
        <Path
          key={path}
          d={path}
          stroke={paceBands[bandIndex]}
          strokeWidth={92}
          {...ROUTE_STROKE}
        />
      ))}
      <Circle cx={828} cy={330} r={66} fill={colors.textPrimary} />
    </Svg>
  );
}
