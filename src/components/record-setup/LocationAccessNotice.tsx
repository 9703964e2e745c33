import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { NoticeCard, type NoticeCardProps } from '@/components/ui/NoticeCard';
import type { LocationAccess } from '@/services/location/location-service';

type MissingAccess = Exclude<LocationAccess, 'granted'>;

const NOTICES: Record<MissingAccess, NoticeCardProps> = {
  undetermined: {
    icon: 'map-marker-radius-outline',
    tone: 'accent',
    title: 'Wakeline needs your location',
    message: 'It draws your route and measures distance and pace, even with the screen locked.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location is off for Wakeline',
    message:
      'Your location draws your route and measures distance and pace. Allow it to start recording.',
  },
  approximate: {
    icon: 'map-marker-question-outline',
    title: 'Precise location is off',
    message:
      'An approximate location can be kilometres out. Turn on precise location for Wakeline.',
  },
  servicesOff: {
    icon: 'crosshairs-off',
    title: 'Location services are off',
    message: 'No app on this phone can use GPS. Turn on location in your phone’s settings.',
  },
};

interface LocationAccessNoticeProps {
  access: MissingAccess;
  onRequest: () => void;
  onOpenSettings: () => void;
}

export function LocationAccessNotice({
  access,
  onRequest,
  onOpenSettings,
}: LocationAccessNoticeProps): ReactNode {
  return (
    <NoticeCard {...NOTICES[access]}>
      {access === 'undetermined' ? (
        <Button icon="crosshairs-gps" label="Allow location" onPress={onRequest} />
      ) : (
        <Button
          variant="secondary"
          icon="open-in-new"
          label="Open settings"
          onPress={onOpenSettings}
        />
      )}
    </NoticeCard>
  );
}
