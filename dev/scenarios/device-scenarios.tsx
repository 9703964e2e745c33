import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { buildSession } from '@/domain/session/build-session';
import type { Session } from '@/domain/session/session';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';
import { nativeAppLifecycle } from '@/services/app-lifecycle/app-state-adapter';
import { expoHaptics } from '@/services/haptics/expo-haptics-adapter';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';
import type { AppRuntime } from '@/workflows/app-runtime';

import type { FakeConnectivity } from '../fakes/fake-connectivity';
import { DevAction } from '../panel/DevAction';
import { DevChoice } from '../panel/DevChoice';
import { createSampleHistory, storeSampleSessions } from '../sample-data/sample-history';
import { createSampleSessionInput, type SampleSessionOptions } from '../sample-data/sample-session';
import type { ScenarioFactory } from './scenario';

const storageFullState = createStore<boolean>(() => false);

const devStorage: KeyValueStorage = {
  ...AsyncStorage,
  setItem: (key, value) =>
    storageFullState.getState()
      ? Promise.reject(new Error(`No space left to write ${key}`))
      : AsyncStorage.setItem(key, value),
};

function loadSampleHistory(
  { services, sessionStore }: AppRuntime,
  sessionCount?: number,
): Promise<void> {
  return storeSampleSessions(
    sessionStore,
    createSampleHistory(services.clock.getTime(), sessionCount),
  );
}

async function addSampleSession(
  { sessionStore }: AppRuntime,
  options: SampleSessionOptions,
  overrides?: Partial<Session>,
): Promise<string> {
  const { session, chunks } = buildSession(createSampleSessionInput(options));
  await sessionStore.addSession({ session: { ...session, ...overrides }, chunks });
  return session.id;
}

async function resetInstall(): Promise<void> {
  await AsyncStorage.clear();
  await reloadAppAsync();
}

function DevicePanel({ connectivity }: { connectivity: FakeConnectivity }): ReactNode {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  return (
    <Section title="Device">
      <DevAction label="Load sample history" action={() => loadSampleHistory(runtime)} />
      <DevAction label="Reset to a fresh install" action={resetInstall} />
      <DevChoice
        label="Online"
        values={[true, false]}
        value={isOnline}
        onChange={connectivity.setOnline}
      />
      <DevChoice
        label="Storage is full"
        values={[false, true]}
        value={useStore(storageFullState)}
        onChange={storageFullState.setState}
      />
    </Section>
  );
}

export const createDeviceScenarios: ScenarioFactory = ({ connectivity }) => ({
  services: { appLifecycle: nativeAppLifecycle, haptics: expoHaptics, storage: devStorage },
  panel: <DevicePanel connectivity={connectivity} />,
  testControls: { addSampleSession, loadSampleHistory, setStorageFull: storageFullState.setState },
});
