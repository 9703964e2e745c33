import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { OverlayModal } from '@/components/ui/OverlayModal';
import { Screen } from '@/components/ui/Screen';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { spacing } from '@/themes/tokens';

interface FullScreenModalProps {
  title: string;
  subtitle: string;
  /** Also called by Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Visible while mounted. Unlike a route, it shares the decoded session with the screen below. */
export function FullScreenModal({
  title,
  subtitle,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <OverlayModal onDismiss={onClose}>
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen>
          <View aria-modal onAccessibilityEscape={onClose} style={[styles.fill, { paddingBottom }]}>
            <View style={styles.header}>
              <View style={styles.fill}>
                <AppText variant="subheading" role="heading">
                  {title}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              </View>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </Screen>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
});
