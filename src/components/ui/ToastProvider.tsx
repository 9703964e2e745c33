import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ShowToast, type ToastKind } from '@/hooks/use-toast';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_STYLES = {
  error: { icon: 'alert-circle-outline', tone: 'warning', durationMs: 8000 },
  success: { icon: 'check-circle-outline', tone: 'success', durationMs: 3000 },
} as const;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const { icon, tone, durationMs } = TOAST_STYLES[toast?.kind ?? 'error'];

  const showToast = useCallback<ShowToast>((message, kind = 'error') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Touchable
          role="alert"
          accessibilityHint="Dismisses this message"
          onPress={() => setToast(null)}
          style={[
            styles.toast,
            {
              top: insets.top + spacing.sm,
              backgroundColor: colors.control,
              borderColor: colors[tone],
            },
          ]}
        >
          <Icon name={icon} color={tone} />
          <AppText variant="bodyStrong" style={styles.message}>
            {toast.message}
          </AppText>
        </Touchable>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0,0,0,0.3)',
  },
  message: { flex: 1 },
});
