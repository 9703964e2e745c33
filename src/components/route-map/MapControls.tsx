import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Size } from '@/domain/map/viewport';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing, touchTargets } from '@/themes/tokens';

const MARGIN = spacing.xs;

interface MapControl {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Returns the area that `controlCount` controls cover. */
export function computeControlsSize(controlCount: number): Size {
  return {
    width: touchTargets.standard + MARGIN,
    height: controlCount * touchTargets.standard + MARGIN,
  };
}

/** A column of buttons in the bottom right corner of a map. */
export function MapControls({ controls }: { controls: readonly MapControl[] }): ReactNode {
  const { colors } = useTheme();
  const faceColors = { backgroundColor: colors.control, borderColor: colors.border };
  return (
    <View style={styles.column}>
      {controls.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.button}>
          <View style={[styles.face, faceColors]}>
            <Icon name={icon} size={20} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: MARGIN, bottom: MARGIN },
  button: { width: touchTargets.standard, height: touchTargets.standard, padding: 3 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
