import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';
import { signInSchema } from '@/workflows/account/credential-schemas';

import { AccountFormScreen } from './AccountFormScreen';
import { EmailField, PasswordField } from './CredentialFields';
import { FormIntroduction } from './FormIntroduction';
import { SyncIllustration } from './SyncIllustration';
import { useAccountForm } from './use-account-form';

function SignInIntroduction({ isExpired }: { isExpired: boolean }): ReactNode {
  return isExpired ? (
    <FormIntroduction
      illustration={<IconBadge icon="account-lock-outline" tone="warning" size={80} />}
      title="Sign in again"
      message="Sync is paused until you do. Your paddles are safe on this phone."
    />
  ) : (
    <FormIntroduction
      illustration={<SyncIllustration />}
      title="Keep every paddle"
      message="Sign in to back up your history and see it on all your phones."
    />
  );
}

/** `expiredEmail` is the address of a sign-in that has ended by itself. */
export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const { account } = useRuntime();
  const [signOut] = useAsyncAction(() => account.signOut(), STORAGE_ERROR_MESSAGE);
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: (credentials) => account.signIn(credentials),
  });
  const openForm = (pathname: string): void =>
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  const isExpired = expiredEmail !== undefined;

  return (
    <AccountFormScreen title="Account" form={form} submitLabel="Sign in">
      <SignInIntroduction isExpired={isExpired} />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      <Button
        variant="text"
        label="Forgot password?"
        onPress={() => openForm('/account/reset-password')}
      />
      {isExpired ? (
        <Button variant="text" label="Sign out" onPress={signOut} />
      ) : (
        <Button
          variant="secondary"
          label="Create an account"
          onPress={() => openForm('/account/create')}
          style={styles.createButton}
        />
      )}
    </AccountFormScreen>
  );
}

const styles = StyleSheet.create({
  createButton: { marginTop: 'auto' },
});
