import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { EmailField } from '@/components/account/CredentialFields';
import { FormIntroduction } from '@/components/account/FormIntroduction';
import { useAccountForm } from '@/components/account/use-account-form';
import { useReturnToAccount } from '@/components/account/use-return-to-account';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { navigateBack, NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAccountState } from '@/hooks/use-account-state';
import { useRuntime } from '@/hooks/use-runtime';
import { resetPasswordSchema } from '@/workflows/account/credential-schemas';

const TITLE = 'Reset password';

export default function ResetPasswordRoute(): ReactNode {
  const { account } = useRuntime();
  const params = useLocalSearchParams<{ email?: string }>();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { email: params.email ?? '' },
    onSubmit: async ({ email }) => {
      await account.sendPasswordReset(email);
      setRecipientEmail(email);
    },
  });
  useReturnToAccount(useAccountState().status === 'unavailable');

  if (recipientEmail !== null) {
    return (
      <ScrollScreen header={<NavigationHeader title={TITLE} />}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title="Check your email"
          message={`If ${recipientEmail} has an account, we’ve sent it a link to choose a new password.`}
        >
          <Button label="Done" onPress={navigateBack} />
          <Button variant="text" label="Didn’t get it?" onPress={() => setRecipientEmail(null)} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <AccountFormScreen title={TITLE} form={form} submitLabel="Send link">
      <FormIntroduction
        illustration={<IconBadge icon="lock-reset" size={80} />}
        title="Need a new password?"
        message="We’ll email you a link to choose one. If it doesn’t arrive, check your spam."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
