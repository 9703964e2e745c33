import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { WindReading } from '@/domain/weather/weather-report';
import { getWindDirectionDeg } from '@/domain/weather/wind-strength';
import { useTheme } from '@/themes/theme-context';

import { getWindTone } from './wind-tone';

/** Points down, as a wind from the north does. */
const ARROW_PATH = 'M0 10.5L-7 -8L0 -4.5L7 -8Z';

/** Points where the wind blows to, with north up. It is blank when the wind has no direction. */
export function WindArrow({ wind, size }: { wind: WindReading; size: number }): ReactNode {
  const color = useTheme().colors[getWindTone(wind)];
  const directionDeg = getWindDirectionDeg(wind);
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24" aria-hidden>
      {directionDeg !== null && (
        <Path
          d={ARROW_PATH}
          transform={`rotate(${directionDeg})`}
          fill={color}
          stroke={color}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
