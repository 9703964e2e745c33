import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/hooks/use-runtime';
import type { AuthUser } from '@/services/auth/auth-service';
import type { AppRuntime } from '@/workflows/app-runtime';

import { createEmulatorServices } from '../emulators/emulator-services';
import type { FakeAuthBehavior } from '../fakes/fake-auth-service';
import { FAKE_SYNC_BEHAVIORS, type FakeSyncBehavior } from '../fakes/fake-cloud-sync';
import type { FakeServices } from '../fakes/fake-services';
import { DevAction } from '../panel/DevAction';
import { DevChoice } from '../panel/DevChoice';
import { TEST_LOGIN } from '../sample-data/test-login';
import { addCloudSessions, addDamagedSession, createConflict } from './account-actions';
import type { ScenarioFactory } from './scenario';

/** `npm run dev` sets this once the emulators are running. */
const USES_EMULATORS = process.env.EXPO_PUBLIC_USE_EMULATORS === 'true';
const CLOUD_SAMPLE_COUNT = 120;

interface AccountSimulation {
  authBehavior: FakeAuthBehavior;
  syncBehavior: FakeSyncBehavior;
  syncDelayMs: number;
}

const accountSimulationState = createStore<AccountSimulation>(() => ({
  authBehavior: 'normal',
  syncBehavior: 'normal',
  syncDelayMs: 0,
}));

/** Keeps the fake sign-in across a reload, as Firebase keeps a real one. */
function persistFakeUser({ auth }: FakeServices): void {
  const userState = createStore<{ user: AuthUser | null }>()(
    persist((): { user: AuthUser | null } => ({ user: null }), {
      name: 'dev/user',
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  userState.persist.onFinishHydration((stored) => {
    auth.setUser(stored.user);
    auth.addUserListener((user) => userState.setState({ user }));
  });
}

function connectSimulation({ auth, cloudSync }: FakeServices): void {
  cloudSync.beforeResponse = () =>
    new Promise((resolve) => setTimeout(resolve, accountSimulationState.getState().syncDelayMs));
  accountSimulationState.subscribe(({ authBehavior, syncBehavior }) => {
    auth.behavior = authBehavior;
    cloudSync.behavior = syncBehavior;
  });
}

function FakeCloudControls({ fakes }: { fakes: FakeServices }): ReactNode {
  const runtime = useRuntime();
  const simulation = useStore(accountSimulationState);
  return (
    <>
      <DevAction
        label={`Restore ${CLOUD_SAMPLE_COUNT} paddles from the cloud`}
        action={() => {
          addCloudSessions(runtime, fakes, CLOUD_SAMPLE_COUNT);
          void runtime.sync.syncSessions();
        }}
      />
      <DevAction
        label="Edit the newest paddle on two phones"
        action={() => createConflict(runtime, fakes)}
      />
      <DevAction label="Expire the sign-in" action={() => fakes.auth.setUser(null)} />
      <DevChoice
        label="Sign-in server"
        values={['normal', 'noResponse', 'unreachable', 'tooManyAttempts']}
        value={simulation.authBehavior}
        onChange={(authBehavior) => accountSimulationState.setState({ authBehavior })}
      />
      <DevChoice
        label="Sync server"
        values={FAKE_SYNC_BEHAVIORS}
        value={simulation.syncBehavior}
        onChange={(syncBehavior) => {
          accountSimulationState.setState({ syncBehavior });
          void runtime.sync.syncSessions();
        }}
      />
      <DevChoice
        label="Sync response delay (ms)"
        values={[0, 1000, 5000]}
        value={simulation.syncDelayMs}
        onChange={(syncDelayMs) => accountSimulationState.setState({ syncDelayMs })}
      />
    </>
  );
}

function AccountPanel({ children }: { children?: ReactNode }): ReactNode {
  const runtime = useRuntime();
  return (
    <Section title="Account and sync" detail={USES_EMULATORS ? 'Firebase emulators' : 'Fakes'}>
      <AppText selectable color="textSecondary">
        {`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}
      </AppText>
      <DevAction label="Use the test login" action={() => runtime.account.signIn(TEST_LOGIN)} />
      <DevAction label="Add a paddle that sync refuses" action={() => addDamagedSession(runtime)} />
      {children}
    </Section>
  );
}

export const createAccountScenarios: ScenarioFactory = (fakes) => {
  if (USES_EMULATORS) return { services: createEmulatorServices(), panel: <AccountPanel /> };
  persistFakeUser(fakes);
  connectSimulation(fakes);
  return {
    panel: (
      <AccountPanel>
        <FakeCloudControls fakes={fakes} />
      </AccountPanel>
    ),
    testControls: {
      addCloudSessions: (runtime: AppRuntime, sessionCount: number) =>
        addCloudSessions(runtime, fakes, sessionCount),
      addDamagedSession,
      createConflict: (runtime: AppRuntime) => createConflict(runtime, fakes),
      setAccountSimulation: accountSimulationState.setState,
      signInTestUser: ({ account }: AppRuntime) => account.signIn(TEST_LOGIN),
    },
  };
};
