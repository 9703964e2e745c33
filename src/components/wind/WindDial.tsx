import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { WindReading } from '@/domain/weather/weather-report';
import { getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';

import { getWindTone } from './wind-tone';
import { WindArrow } from './WindArrow';

const LABEL_SIZE = 16;
const TICK_HALF_LENGTH = 2.5;
const TICK_ANGLES_DEG = range(0, 360, 15).filter((angleDeg) => angleDeg % 90 !== 0);
const CARDINAL_POINTS = [
  { label: 'N', x: 0, y: -1 },
  { label: 'E', x: 1, y: 0 },
  { label: 'S', x: 0, y: 1 },
  { label: 'W', x: -1, y: 0 },
];

/** A compass rose around the wind arrow. Screen readers skip it: its card states the direction. */
export function WindDial({ wind, size }: { wind: WindReading; size: number }): ReactNode {
  const theme = useTheme();
  const radius = (size - LABEL_SIZE) / 2;
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle r={radius - 14} fill={getTintColor(theme, getWindTone(wind))} />
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={radius - TICK_HALF_LENGTH}
            y2={radius + TICK_HALF_LENGTH}
            transform={`rotate(${angleDeg})`}
            stroke={theme.colors.textSecondary}
            strokeOpacity={0.6}
          />
        ))}
      </Svg>
      {CARDINAL_POINTS.map(({ label, x, y }) => (
        <AppText
          key={label}
          variant="small"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.label, { left: (1 + x) * radius, top: (1 + y) * radius }]}
        >
          {label}
        </AppText>
      ))}
      <View style={styles.arrow}>
        <WindArrow wind={wind} size={size * 0.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_SIZE },
  arrow: { position: 'absolute' },
});
