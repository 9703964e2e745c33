import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import type { FormSubmission } from './use-account-form';

interface AccountFormScreenProps {
  title: string;
  introduction: ReactNode;
  form: FormSubmission;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  children: ReactNode;
}

function FormError({ message }: { message: string }): ReactNode {
  const backgroundColor = getTintColor(useTheme(), 'danger');
  return (
    <View style={[styles.error, { backgroundColor }]}>
      <Icon name="alert-circle-outline" color="danger" />
      <AppText variant="captionStrong" role="alert" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Keeps the fields and the button above the keyboard, by scrolling `introduction` out of view. */
export function AccountFormScreen({
  title,
  introduction,
  form,
  submitLabel,
  submitVariant,
  children,
}: AccountFormScreenProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [introductionSize, handleIntroductionLayout] = useLayoutSize({ width: 0, height: 0 });
  const handleResize = (): void => {
    if (Keyboard.isVisible())
      scrollRef.current?.scrollTo({ y: introductionSize.height + spacing.md });
  };
  return (
    <ScrollScreen
      scrollRef={scrollRef}
      onLayout={handleResize}
      header={<NavigationHeader title={title} />}
      footer={
        <>
          {form.errorMessage !== undefined && <FormError message={form.errorMessage} />}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <View onLayout={handleIntroductionLayout} style={styles.introduction}>
        {introduction}
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  errorText: { flex: 1 },
});
