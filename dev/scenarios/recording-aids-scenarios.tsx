import { Section } from '@/components/ui/Section';
import { computeDaylight } from '@/domain/recording-aids/daylight';
import { expoScreenWakeLock } from '@/services/screen-wake-lock/expo-keep-awake-adapter';
import { expoSpeech } from '@/services/speech/expo-speech-adapter';
import { nativeTextSharing } from '@/services/text-sharing/native-share-adapter';

import type { FakeServices } from '../fakes/fake-services';
import { DevAction } from '../panel/DevAction';
import { advanceClock } from '../simulation/gps-simulator';
import type { ScenarioFactory } from './scenario';

const SUNSET_LEAD_SEC = 3600;

async function skipToEvening({ clock, location }: FakeServices): Promise<void> {
  const position = await location.getCurrentFix();
  const night = computeDaylight(position, clock.getTime());
  if (night.nextEvent === 'sunrise') advanceClock(Math.ceil(night.remainingSec));
  const day = computeDaylight(position, clock.getTime());
  if (day.nextEvent === 'sunset')
    advanceClock(Math.max(0, Math.ceil(day.remainingSec) - SUNSET_LEAD_SEC));
}

export const createRecordingAidsScenarios: ScenarioFactory = (fakes) => ({
  services: {
    screenWakeLock: expoScreenWakeLock,
    speech: expoSpeech,
    textSharing: nativeTextSharing,
  },
  panel: (
    <Section title="Daylight">
      <DevAction label="Skip to an hour before sunset" action={() => skipToEvening(fakes)} />
    </Section>
  ),
  testControls: { skipToEvening: () => skipToEvening(fakes) },
});
