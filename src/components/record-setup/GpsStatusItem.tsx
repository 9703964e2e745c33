import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListItem } from '@/components/ui/ListItem';
import { classifyGpsSignal } from '@/domain/recording/gps-signal';
import { formatShortDistance } from '@/domain/units';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLatestFix } from '@/hooks/use-latest-fix';
import { useSettings } from '@/hooks/use-settings';
import type { Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';

/** Each bar is lit when the accuracy is within its limit. */
const BAR_ACCURACY_LIMITS_M = [Infinity, 30, 15, 8];

function SignalBars({ accuracyM, tone }: { accuracyM: number; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {BAR_ACCURACY_LIMITS_M.map((limitM, index) => (
        <View
          key={limitM}
          style={[
            styles.bar,
            {
              height: 7 + index * 4,
              backgroundColor: accuracyM <= limitM ? colors[tone] : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

export function GpsStatusItem(): ReactNode {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings();
  const latestFix = useLatestFix();
  const signal = classifyGpsSignal(latestFix, useCurrentTime(1000));

  if (signal === 'searching') {
    return (
      <ListItem
        icon="crosshairs"
        title="Finding GPS"
        subtitle="You can start now. Your route begins once GPS is found."
        accessory={<ActivityIndicator color={colors.accent} />}
      />
    );
  }

  const accuracyM = latestFix?.accuracyM ?? 0;
  const accuracy =
    accuracyM > 0 ? `Accurate to ${formatShortDistance(accuracyM, distanceUnit)}` : undefined;
  return signal === 'weak' ? (
    <ListItem
      icon="crosshairs-question"
      tone="warning"
      title="Weak GPS signal"
      subtitle="Move away from buildings and trees."
      accessory={<SignalBars accuracyM={Infinity} tone="warning" />}
    />
  ) : (
    <ListItem
      icon="crosshairs-gps"
      tone="success"
      title="GPS ready"
      subtitle={accuracy}
      accessory={<SignalBars accuracyM={accuracyM} tone="success" />}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});
