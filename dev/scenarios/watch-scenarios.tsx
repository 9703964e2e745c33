import { requireOptionalNativeModule } from 'expo';
import { useSyncExternalStore, type ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { PADDLE_TYPES, type PaddleType } from '@/domain/session/session';
import {
  nativeWatchLink,
  WATCH_LINK_MODULE_NAME,
} from '@/services/watch-link/native-watch-link-adapter';
import { WATCH_STATUSES } from '@/services/watch-link/watch-link';

import type { FakeServices } from '../fakes/fake-services';
import { DevAction } from '../panel/DevAction';
import { DevChoice } from '../panel/DevChoice';
import { createSampleSessionInput } from '../sample-data/sample-session';
import { encodeWatchFile } from '../sample-data/sample-watch-file';
import type { ScenarioFactory } from './scenario';

const WORKOUT_DURATION_SEC = 2700;

function saveWatchWorkout({ watchLink, clock }: FakeServices, type: PaddleType): void {
  const input = createSampleSessionInput({
    seed: Math.floor(Math.random() * 1e9),
    type,
    source: 'watch',
    routeKind: 'lake',
    startTime: Math.round(clock.getTime()) - WORKOUT_DURATION_SEC * 1000,
    durationSec: WORKOUT_DURATION_SEC,
    flagLabels: [''],
  });
  watchLink.saveWatchFile(input.id, encodeWatchFile(input));
}

function WatchPanel({ fakes }: { fakes: FakeServices }): ReactNode {
  const { watchLink, ids } = fakes;
  const status = useSyncExternalStore(watchLink.addListener, () => watchLink.status);
  return (
    <Section title="Watch">
      <DevChoice
        label="Link (saved workouts arrive while it is reachable)"
        values={WATCH_STATUSES}
        value={status}
        onChange={watchLink.setStatus}
      />
      {PADDLE_TYPES.map((type) => (
        <DevAction
          key={type}
          label={`Save a ${type} workout on the watch`}
          action={() => saveWatchWorkout(fakes, type)}
        />
      ))}
      <DevAction
        label="Save a damaged file on the watch"
        action={() => watchLink.saveWatchFile(ids.generateId(), '{"version":1,"points":[[')}
      />
    </Section>
  );
}

/** Only a development build has the native module. Expo Go and the browser use the fake. */
export const createWatchScenarios: ScenarioFactory = (fakes) =>
  requireOptionalNativeModule(WATCH_LINK_MODULE_NAME)
    ? { services: { watchLink: nativeWatchLink } }
    : { panel: <WatchPanel fakes={fakes} /> };
