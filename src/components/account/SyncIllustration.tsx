import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconBadge } from '@/components/ui/IconBadge';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

const STROKE_WIDTH = 4;
const ARC_WIDTH = 11;
const LINE_HEIGHT = 20;

/** A wave with one arc in each pace colour. */
function WakeLine(): ReactNode {
  const { paceBands } = useTheme();
  return (
    <Svg width={paceBands.length * ARC_WIDTH + STROKE_WIDTH} height={LINE_HEIGHT}>
      {paceBands.map((color, index) => {
        const startX = STROKE_WIDTH / 2 + index * ARC_WIDTH;
        const controlY = index % 2 === 0 ? -7 : 7;
        return (
          <Path
            key={color}
            d={`M${startX} ${LINE_HEIGHT / 2}q${ARC_WIDTH / 2} ${controlY} ${ARC_WIDTH} 0`}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            fill="none"
          />
        );
      })}
    </Svg>
  );
}

/** Two phones, joined through the cloud. */
export function SyncIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      <IconBadge icon="cellphone" tone="textSecondary" size={48} />
      <WakeLine />
      <IconBadge icon="cloud-check-outline" size={80} />
      <WakeLine />
      <IconBadge icon="cellphone" tone="textSecondary" size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
