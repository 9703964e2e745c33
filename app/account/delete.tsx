import type { ReactNode } from 'react';

import { AccountFormScreen } from '@/components/account/AccountFormScreen';
import { PasswordField } from '@/components/account/CredentialFields';
import { FormIntroduction } from '@/components/account/FormIntroduction';
import { useAccountForm } from '@/components/account/use-account-form';
import { useReturnToAccount } from '@/components/account/use-return-to-account';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { formatCount } from '@/domain/units';
import { useAccountState } from '@/hooks/use-account-state';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessions } from '@/hooks/use-sessions';
import { useToast } from '@/hooks/use-toast';
import { deleteAccountSchema } from '@/workflows/account/credential-schemas';

function DeletionConsequences(): ReactNode {
  const { user } = useAccountState();
  const sessionCount = useSessions().length;
  return (
    <>
      <FormIntroduction
        illustration={<IconBadge icon="account-remove-outline" tone="danger" size={80} />}
        title="This can’t be undone"
        message={`Enter your password to delete ${user?.email ?? 'your account'}.`}
      />
      <ListGroup>
        <ListItem
          icon="cloud-remove-outline"
          tone="danger"
          title="Erased from the cloud"
          subtitle="Your backup and your fitness network connection"
        />
        <ListItem
          icon="cellphone-check"
          tone="success"
          title="Kept on this phone"
          subtitle={`${formatCount(sessionCount, 'paddle')}, linked to no account`}
        />
      </ListGroup>
    </>
  );
}

export default function DeleteAccountRoute(): ReactNode {
  const { account } = useRuntime();
  const { status } = useAccountState();
  const showToast = useToast();
  const form = useAccountForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await account.deleteAccount(password);
      showToast('Account deleted. Your paddles are still on this phone.', 'success');
    },
    errorMessages: {
      invalidCredentials: 'That password isn’t right. Nothing was deleted.',
      unknown: 'We couldn’t finish deleting your account. Try again in a moment.',
    },
  });
  useReturnToAccount(status !== 'signedIn' && status !== 'checking');

  return (
    <AccountFormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
    >
      <DeletionConsequences />
      <PasswordField
        control={form.control}
        name="password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </AccountFormScreen>
  );
}
