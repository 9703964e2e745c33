import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Wind } from '@/domain/session/session';
import { joinQuantity } from '@/domain/units';
import { describeWind } from '@/domain/weather/weather-labels';
import { formatWindSpeed } from '@/domain/weather/weather-units';
import { getWindDirectionDeg } from '@/domain/weather/wind-strength';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { WindArrow } from './WindArrow';

/** Overlays the top left corner of the session map, within 120 by 44 points. */
export function MapWindArrow({ wind }: { wind: Wind }): ReactNode {
  const { colors } = useTheme();
  const { windUnit } = useSettings();
  return (
    <View
      accessible
      role="img"
      aria-label={`Wind ${describeWind(wind, windUnit)}`}
      style={[styles.chip, { backgroundColor: colors.control, borderColor: colors.border }]}
    >
      <Icon name="weather-windy" size={14} color="textSecondary" />
      <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={1}>
        {joinQuantity(formatWindSpeed(wind.windMps, windUnit))}
      </AppText>
      {getWindDirectionDeg(wind) !== null && <WindArrow wind={wind} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
