import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { RouteGeometry } from '@/domain/map/route-geometry';
import type { Session } from '@/domain/session/session';
import { getLocalDate } from '@/domain/session/session-labels';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useServices } from '@/hooks/use-runtime';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { FullScreenModal } from './FullScreenModal';
import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';

interface SharePreviewProps {
  session: Session;
  route: RouteGeometry | null;
  onClose: () => void;
}

export function SharePreview({ session, route, onClose }: SharePreviewProps): ReactNode {
  const { colors } = useTheme();
  const { imageSharing } = useServices();
  const cardRef = useRef<View>(null);
  // A toast would be behind the modal, so the failure is shown above the button.
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const [{ width, height }, handleLayout] = useLayoutSize(SHARE_CARD_SIZE);
  const scale = Math.min(1, width / SHARE_CARD_SIZE.width, height / SHARE_CARD_SIZE.height);

  const shareImage = (): void => {
    if (!cardRef.current) return;
    setStatus('sharing');
    imageSharing.shareView(cardRef.current, `${session.type}-${getLocalDate(session)}`).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  };

  return (
    <FullScreenModal
      title="Share your paddle"
      subtitle="Flags and notes stay private."
      onClose={onClose}
    >
      <View style={styles.content}>
        <View onLayout={handleLayout} style={styles.previewArea}>
          {/* Only the frame is scaled and rounded, so the captured card has its full size. */}
          <View style={[styles.frame, { borderColor: colors.border, transform: [{ scale }] }]}>
            <ShareCard ref={cardRef} session={session} route={route} />
          </View>
        </View>
        {status === 'failed' && (
          <AppText variant="caption" color="danger" role="alert" align="center">
            Couldn’t share the image. Check that your phone has free space, then try again.
          </AppText>
        )}
        <Button
          icon="export-variant"
          label="Share image"
          isBusy={status === 'sharing'}
          onPress={shareImage}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  previewArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
});
