import type { ReactNode } from 'react';

import { GpsStatusItem } from '@/components/record-setup/GpsStatusItem';
import { LocationAccessNotice } from '@/components/record-setup/LocationAccessNotice';
import { PaddleTypePicker } from '@/components/record-setup/PaddleTypePicker';
import { RecordingInProgress } from '@/components/record-setup/RecordingInProgress';
import { StartButton } from '@/components/record-setup/StartButton';
import { StartOptions } from '@/components/record-setup/StartOptions';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { LaunchWeatherItems } from '@/components/weather/LaunchWeatherItems';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useLocationAccess } from '@/hooks/use-location-access';
import { useRecorderState } from '@/hooks/use-recorder-state';

export default function RecordRoute(): ReactNode {
  const { access, requestAccess, openSettings } = useLocationAccess();
  const { isShort } = useCompactLayout();
  const hasRecording = useRecorderState((state) => state.recording !== null);
  if (hasRecording) return <RecordingInProgress />;

  const accessNotice = access !== null && access !== 'granted' && (
    <LocationAccessNotice access={access} onRequest={requestAccess} onOpenSettings={openSettings} />
  );

  return (
    <ScrollScreen footer={<StartButton disabled={access !== 'granted'} />}>
      <ScreenTitle title="Record" />
      {/* On a short window, the notice's button would be out of view below the picker. */}
      {isShort && accessNotice}
      <Section title="Paddle type">
        <PaddleTypePicker />
      </Section>
      {!isShort && accessNotice}
      {access === 'granted' && (
        <Section title="Before you launch">
          <ListGroup>
            <GpsStatusItem />
            <LaunchWeatherItems />
          </ListGroup>
          <ListGroup>
            <StartOptions />
          </ListGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
