import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';
import type { PermissionProblem } from '@/workflows/health/health-exporter';

interface ProblemText {
  title: string;
  message: string;
  /** Absent when the system has no screen that can solve the problem. */
  settingsLabel?: string;
}

const IOS_TEXTS: Record<PermissionProblem, ProblemText> = {
  denied: {
    title: 'Health permission denied',
    message:
      'In Apple Health, tap your profile, Apps, then Wakeline, and allow Workouts. Then turn this on again.',
    settingsLabel: 'Open Health',
  },
  unavailable: {
    title: 'Health isn’t available',
    message: 'Apple Health can’t be used on this phone.',
  },
};

const ANDROID_TEXTS: Record<PermissionProblem, ProblemText> = {
  denied: {
    title: 'Health permission denied',
    message: 'In Health Connect, allow Wakeline to write Exercise. Then turn this on again.',
    settingsLabel: 'Open settings',
  },
  unavailable: {
    title: 'Health Connect is needed',
    message: 'Install or update Health Connect. Then turn this on again.',
    settingsLabel: 'Get the app',
  },
};

const PROBLEM_TEXTS = Platform.OS === 'ios' ? IOS_TEXTS : ANDROID_TEXTS;

/** Explains, below the Health switch, why the switch is off. */
export function HealthProblemRow({ problem }: { problem: PermissionProblem }): ReactNode {
  const { health, services } = useRuntime();
  const backgroundColor = getTintColor(useTheme(), 'warning');
  const [dismissProblem] = useAsyncAction(() => health.dismissProblem(), STORAGE_ERROR_MESSAGE);
  const [openSettings] = useAsyncAction(
    services.health.openSettings,
    'That screen couldn’t be opened. Open it from your home screen instead.',
  );
  const { title, message, settingsLabel } = PROBLEM_TEXTS[problem];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Icon name="alert-circle-outline" size={20} color="warning" />
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {settingsLabel && <Button variant="text" label={settingsLabel} onPress={openSettings} />}
        <Button variant="text" label="Dismiss" onPress={dismissProblem} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.md, borderRadius: radii.md },
  text: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: spacing.xs },
});
