import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ACTIVE_RECORDING_BAR_HEIGHT,
  ActiveRecordingBar,
} from '@/components/recording/ActiveRecordingBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MAX_CONTENT_WIDTH } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useRecorderState } from '@/hooks/use-recorder-state';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

const PILL_HEIGHT = 64;
/** iOS has no trait for the tab role, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { routeName: 'index', label: 'History', icon: 'history' },
  { routeName: 'record', label: 'Record', icon: 'record-circle-outline' },
  { routeName: 'weather', label: 'Weather', icon: 'weather-windy' },
  { routeName: 'settings', label: 'Settings', icon: 'cog-outline' },
] as const;

function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the distance from the bottom of the window to the top of the tab bar. */
export function useTabBarHeight(): number {
  const hasRecording = useRecorderState((state) => state.recording !== null);
  const recordingBarHeight = hasRecording ? ACTIVE_RECORDING_BAR_HEIGHT + spacing.sm : 0;
  return useBottomMargin() + PILL_HEIGHT + recordingBarHeight;
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors, scheme, backdropGlows } = useTheme();
  const fadeColor = backdropGlows?.[2] ?? colors.background;
  return (
    <View style={[styles.container, { paddingBottom: useBottomMargin() }]}>
      <LinearGradient
        colors={[applyOpacity(fadeColor, 0), fadeColor]}
        locations={[0, 0.35]}
        style={StyleSheet.absoluteFill}
      />
      <ActiveRecordingBar />
      <View role="tablist" style={[styles.pill, { borderColor: colors.border }]}>
        <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
        {/* Android does not blur, so this layer alone must hide the content under it. */}
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.control, 0.94) }]}
        />
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="small" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
