import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedFieldContext } from '@/hooks/use-focus-scroll';
import type { Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { OverlayModal } from './OverlayModal';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

/** Visible while mounted. A touch outside it does nothing, because spray registers as touches. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <OverlayModal onDismiss={onDismiss}>
      <BlurView intensity={20} tint={scheme} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.scrollContent, padding]}
        >
          <View
            aria-modal
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { backgroundColor: colors.control, borderColor: colors.border }]}
          >
            <View style={styles.titleRow}>
              {icon && <IconBadge icon={icon} tone={tone} size={40} />}
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
            </View>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            <View style={styles.controls}>
              {/* A field here must not scroll the screen that renders this dialog. */}
              <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  controls: { gap: spacing.sm, paddingTop: spacing.xs },
});
