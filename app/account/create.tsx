import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { EmailField, PasswordField } from '@/components/account/CredentialFields';
import { FormIntroduction } from '@/components/account/FormIntroduction';
import { SyncIllustration } from '@/components/account/SyncIllustration';
import { useAccountForm } from '@/components/account/use-account-form';
import { useReturnToAccount } from '@/components/account/use-return-to-account';
import { useAccountState } from '@/hooks/use-account-state';
import { useRuntime } from '@/hooks/use-runtime';
import { createAccountSchema, MIN_PASSWORD_LENGTH } from '@/workflows/account/credential-schemas';

export default function CreateAccountRoute(): ReactNode {
  const { account } = useRuntime();
  const { status } = useAccountState();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useAccountForm({
    schema: createAccountSchema,
    defaultValues: { email, password: '' },
    onSubmit: (credentials) => account.createAccount(credentials),
  });
  useReturnToAccount(status === 'signedIn' || status === 'unavailable');

  return (
    <AccountFormScreen title="New account" form={form} submitLabel="Create account">
      <FormIntroduction
        illustration={<SyncIllustration />}
        title="Back up your paddles"
        message="Your routes, flags and notes sync privately between your phones."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        onSubmitEditing={form.submitForm}
      />
    </AccountFormScreen>
  );
}
