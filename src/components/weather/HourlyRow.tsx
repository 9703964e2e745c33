import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { QuantityText } from '@/components/ui/QuantityText';
import { getWindTone } from '@/components/wind/wind-tone';
import { WindArrow } from '@/components/wind/WindArrow';
import { MISSING_VALUE } from '@/domain/units';
import { describeReading, formatClockTime } from '@/domain/weather/weather-labels';
import type { HourlyReading } from '@/domain/weather/weather-report';
import { formatTemperature, formatWindSpeed } from '@/domain/weather/weather-units';
import { useSettings } from '@/hooks/use-settings';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { ConditionIcon } from './ConditionIcon';

const MAX_FONT_SCALE = 1.3;
/** At a font scale of 1. Fixed widths align the columns of all rows. */
const COLUMN_WIDTHS = { time: 42, temperature: 38, speeds: 68 };

interface HourlyRowProps {
  hour: HourlyReading;
  isDaytime: boolean;
  /** The speed at which a bar has its full width. */
  fullScaleMps: number;
}

function SpeedBars({ hour, fullScaleMps }: Omit<HourlyRowProps, 'isDaytime'>): ReactNode {
  const color = useTheme().colors[getWindTone(hour)];
  const renderBar = (speedMps: number | null, backgroundColor: string): ReactNode =>
    speedMps !== null && (
      <View
        style={[styles.bar, { width: `${(speedMps / fullScaleMps) * 100}%`, backgroundColor }]}
      />
    );
  return (
    <View style={styles.bars}>
      {renderBar(hour.gustMps, applyOpacity(color, 0.3))}
      {renderBar(hour.windMps, color)}
    </View>
  );
}

export function HourlyRow({ hour, isDaytime, fullScaleMps }: HourlyRowProps): ReactNode {
  const settings = useSettings();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const time = formatClockTime(hour.time);
  const temperature =
    hour.tempC === null
      ? MISSING_VALUE
      : `${formatTemperature(hour.tempC, settings.temperatureUnit).value}°`;

  return (
    <ListRow
      accessible
      aria-label={`${time}. ${describeReading(hour, settings)}`}
      style={styles.row}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.time, { minWidth: COLUMN_WIDTHS.time * fontScale }]}
      >
        {time}
      </AppText>
      <ConditionIcon condition={hour.condition} isDaytime={isDaytime} />
      <View style={{ minWidth: COLUMN_WIDTHS.temperature * fontScale }}>
        <QuantityText value={temperature} fontSize={22} maxFontScale={MAX_FONT_SCALE} />
      </View>
      <WindArrow wind={hour} size={18} />
      <SpeedBars hour={hour} fullScaleMps={fullScaleMps} />
      <View style={[styles.speeds, { minWidth: COLUMN_WIDTHS.speeds * fontScale }]}>
        <QuantityText
          value={formatWindSpeed(hour.windMps, settings.windUnit).value}
          unit={`/ ${formatWindSpeed(hour.gustMps, settings.windUnit).value}`}
          fontSize={22}
          maxFontScale={MAX_FONT_SCALE}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, gap: 6, paddingVertical: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
  bars: { flex: 1, height: 8 },
  bar: { position: 'absolute', height: '100%', borderRadius: radii.pill },
  speeds: { alignItems: 'flex-end' },
});
