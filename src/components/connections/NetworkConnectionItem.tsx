import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import type { AuthorizationFailure } from '@/domain/fitness-network/connection';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import type { ConnectionStatus } from '@/workflows/upload/network-connection';

import { BusyIndicator } from './BusyIndicator';

const FAILURE_MESSAGES: Record<AuthorizationFailure, string> = {
  declined: 'Not connected, because access was declined.',
  missingScope:
    'Wakeline needs permission to upload activities. Connect again and leave that box ticked.',
  invalid: 'That approval has expired or wasn’t meant for this account. Connect again.',
};

export function NetworkConnectionItem(): ReactNode {
  const { networkConnection } = useRuntime();
  const { status, networkName } = useStore(networkConnection.state);
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const [connect, isConnecting] = useAsyncAction(async () => {
    const result = await networkConnection.connectNetwork();
    if (result === 'connected') showToast(`Connected to ${networkName}.`, 'success');
    else if (result !== 'cancelled') showToast(FAILURE_MESSAGES[result]);
  }, 'Couldn’t connect. Check that you’re online and try again.');

  const [disconnect, isDisconnecting] = useAsyncAction(() => {
    setIsConfirming(false);
    return networkConnection.disconnectNetwork();
  }, 'Couldn’t disconnect. Check that you’re online and try again.');

  const itemPropsByStatus: Record<ConnectionStatus, Partial<ListItemProps>> = {
    notConfigured: { subtitle: 'Not set up in this version of Wakeline', tone: 'textSecondary' },
    signedOut: {
      subtitle: 'Needs a Wakeline account',
      actionLabel: 'Sign in',
      onPress: () => router.push('/account'),
    },
    checking: { subtitle: 'Checking…', accessory: <BusyIndicator /> },
    unreachable: {
      subtitle: 'Couldn’t check the connection',
      actionLabel: 'Try again',
      onPress: () => void networkConnection.refreshConnection(),
    },
    disconnected: { subtitle: 'Not connected', actionLabel: 'Connect', onPress: connect },
    connected: {
      subtitle: 'Connected',
      tone: 'success',
      actionLabel: 'Disconnect',
      onPress: () => setIsConfirming(true),
    },
    revoked: {
      subtitle: 'Access was removed',
      icon: 'link-variant-off',
      tone: 'danger',
      actionLabel: 'Reconnect',
      onPress: connect,
    },
  };
  const itemProps =
    isConnecting || isDisconnecting
      ? { subtitle: isConnecting ? 'Connecting…' : 'Disconnecting…', accessory: <BusyIndicator /> }
      : itemPropsByStatus[status];

  return (
    <>
      <ListItem
        icon="account-group-outline"
        tone="warning"
        title={networkName ?? 'Fitness network'}
        {...itemProps}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="link-variant-off"
          title={`Disconnect ${networkName}?`}
          message="Uploads stop on all your phones. Paddles you have already uploaded aren’t removed."
          confirmLabel="Disconnect"
          onConfirm={disconnect}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
