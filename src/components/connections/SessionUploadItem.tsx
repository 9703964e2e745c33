import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import type { Session } from '@/domain/session/session';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';

import { BusyIndicator } from './BusyIndicator';
import { getUploadAppearance, type UploadControl } from './upload-appearance';

export function SessionUploadItem({ session }: { session: Session }): ReactNode {
  const { networkConnection, uploadQueue } = useRuntime();
  const connection = useStore(networkConnection.state);
  const { isRateLimited } = useStore(uploadQueue.state);
  const isOnline = useIsOnline();
  const [enqueueSession] = useAsyncAction(
    () => uploadQueue.enqueueSession(session.id),
    STORAGE_ERROR_MESSAGE,
  );

  const itemPropsByControl: Record<UploadControl, Partial<ListItemProps>> = {
    upload: { actionLabel: 'Upload', onPress: enqueueSession },
    retry: { actionLabel: 'Retry', onPress: enqueueSession },
    connect: { onPress: () => router.push('/connections') },
    busy: { accessory: <BusyIndicator /> },
    done: { accessory: <Icon name="check" color="success" /> },
  };
  const { control, ...itemProps } = getUploadAppearance(session, {
    ...connection,
    isOnline,
    isRateLimited,
  });
  return (
    <ListItem aria-live="polite" {...itemProps} {...(control && itemPropsByControl[control])} />
  );
}
