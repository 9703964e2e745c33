import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { QuantityText } from '@/components/ui/QuantityText';
import { Surface } from '@/components/ui/Surface';
import { WindDial } from '@/components/wind/WindDial';
import { getCompassPoint } from '@/domain/compass';
import { isSunUp } from '@/domain/weather/daylight-outlook';
import {
  describeConditions,
  describeGusts,
  describeReading,
} from '@/domain/weather/weather-labels';
import type { WeatherReport, WindReading } from '@/domain/weather/weather-report';
import { formatWindSpeed } from '@/domain/weather/weather-units';
import { getWindDirectionDeg } from '@/domain/weather/wind-strength';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { ConditionIcon } from './ConditionIcon';

/** Scales the font of a speed with three or more characters, so that it fits beside the dial. */
const LONG_VALUE_SCALE = 0.8;

function formatHeading(wind: WindReading): string {
  const directionDeg = getWindDirectionDeg(wind);
  if (directionDeg !== null) return `Wind from ${getCompassPoint(directionDeg).abbreviation}`;
  return wind.windMps === null ? 'No wind data' : 'Wind';
}

export function CurrentWeatherCard({ report }: { report: WeatherReport }): ReactNode {
  const settings = useSettings();
  const { isNarrow } = useCompactLayout();
  const { current } = report;
  const speed = formatWindSpeed(current.windMps, settings.windUnit);
  const speedFontSize = (isNarrow ? 60 : 76) * (speed.value.length > 2 ? LONG_VALUE_SCALE : 1);
  const conditions = (
    <View style={[styles.row, styles.conditions]}>
      <ConditionIcon condition={current.condition} isDaytime={isSunUp(report, report.fetchedAt)} />
      <AppText color="textSecondary" style={styles.fill}>
        {describeConditions(current, settings.temperatureUnit)}
      </AppText>
    </View>
  );

  return (
    <Surface accessible aria-label={describeReading(current, settings)}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="label" color="textSecondary">
            {formatHeading(current)}
          </AppText>
          <QuantityText {...speed} fontSize={speedFontSize} maxFontScale={1} />
          <AppText variant="bodyStrong">{describeGusts(current, settings.windUnit)}</AppText>
          {!isNarrow && conditions}
        </View>
        <WindDial wind={current} size={isNarrow ? 112 : 136} />
      </View>
      {isNarrow && conditions}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  conditions: { gap: spacing.sm, marginTop: spacing.sm },
});
