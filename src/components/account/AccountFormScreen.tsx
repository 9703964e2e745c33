import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import type { FormSubmission } from './use-account-form';

interface AccountFormScreenProps {
  title: string;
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

/** The button and the reason that it failed stay in view, above the keyboard. */
export function AccountFormScreen({
  title,
  form,
  submitLabel,
  submitVariant,
  children,
}: AccountFormScreenProps): ReactNode {
  return (
    <ScrollScreen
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
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  errorText: { flex: 1 },
});
