import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Metric } from '@/components/ui/Metric';
import { formatPosition } from '@/domain/recording-aids/position-format';
import type { LocationFix } from '@/domain/series/series';
import { formatHoursAndMinutes, formatShortDistance } from '@/domain/units';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';

const MAX_FRESH_AGE_SEC = 60;

interface PositionDialogProps {
  position: LocationFix;
  now: number;
  onClose: () => void;
}

export function PositionDialog({ position, now, onClose }: PositionDialogProps): ReactNode {
  const { textSharing } = useServices();
  const { distanceUnit } = useSettings();
  const { latitude, longitude } = formatPosition(position);
  const fixTime = dayjs(position.t).format('HH:mm');
  const ageSec = (now - position.t) / 1000;
  const accuracy = position.accuracyM
    ? `, accurate to ${formatShortDistance(position.accuracyM, distanceUnit)}`
    : '';

  const [sharePosition] = useAsyncAction(() => {
    const decimalDegrees = `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`;
    return textSharing.shareText(
      `My position at ${fixTime}: ${latitude}, ${longitude} (${decimalDegrees})${accuracy}`,
    );
  }, 'Couldn’t share your position. You can still read it out.');

  return (
    <Dialog icon="crosshairs-gps" title="Your position" onDismiss={onClose}>
      <Metric label="Latitude" value={latitude} fontSize={52} />
      <Metric label="Longitude" value={longitude} fontSize={52} />
      {ageSec > MAX_FRESH_AGE_SEC ? (
        <AppText
          variant="bodyStrong"
          color="warning"
        >{`Last known position, ${formatHoursAndMinutes(ageSec)} ago`}</AppText>
      ) : (
        <AppText color="textSecondary">{`At ${fixTime}${accuracy}`}</AppText>
      )}
      <Button size="large" icon="export-variant" label="Share position" onPress={sharePosition} />
      <Button size="large" variant="secondary" label="Close" onPress={onClose} />
    </Dialog>
  );
}
