import AsyncStorage from '@react-native-async-storage/async-storage';
import { getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { connectionSchema } from '@/domain/fitness-network/connection';
import { parseJson } from '@/domain/json';
import { useRuntime } from '@/hooks/use-runtime';

import { CONSENT_RESPONSES } from '../fakes/fake-auth-browser';
import { UPLOAD_BEHAVIORS, type FakeFitnessNetwork } from '../fakes/fake-fitness-network';
import type { FakeServices } from '../fakes/fake-services';
import { DevAction } from '../panel/DevAction';
import { DevChoice } from '../panel/DevChoice';
import type { ScenarioFactory } from './scenario';

const STORAGE_KEY = 'dev/fitnessConnections';
const statusByUidSchema = z.record(z.string(), connectionSchema.shape.status);

/** Keeps the fake's connections across a reload, as a server would. */
async function persistConnections({ state }: FakeFitnessNetwork): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  state.setState({ statusByUid: parseJson(text ?? '', statusByUidSchema) ?? {} });
  state.subscribe(
    ({ statusByUid }) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(statusByUid)),
  );
}

/** A Firebase app exists when the Auth emulator is in use. Otherwise the fake holds the sign-in. */
function identifyCaller({ auth, fitnessNetwork }: FakeServices): void {
  let fakeUid: string | undefined;
  auth.addUserListener((user) => {
    fakeUid = user?.uid;
  });
  fitnessNetwork.getCallerUid = () =>
    (getApps().length > 0 ? getAuth().currentUser?.uid : fakeUid) ?? '';
}

function HealthPanel({ health }: FakeServices): ReactNode {
  const { permission, isFailing } = useStore(health.state);
  return (
    <Section title="Health" detail={`Workouts written: ${health.workouts.size}`}>
      <DevChoice
        label="Health permission"
        values={['granted', 'denied', 'unavailable']}
        value={permission}
        onChange={(value) => health.state.setState({ permission: value })}
      />
      <DevChoice
        label="Health writes fail"
        values={[false, true]}
        value={isFailing}
        onChange={(value) => health.state.setState({ isFailing: value })}
      />
    </Section>
  );
}

function NetworkPanel({ authBrowser, fitnessNetwork }: FakeServices): ReactNode {
  const { networkConnection } = useRuntime();
  const { isConfigured, uploadBehavior } = useStore(fitnessNetwork.state);
  const setConfigured = (value: boolean): Promise<void> => {
    fitnessNetwork.state.setState({ isConfigured: value });
    return networkConnection.refreshConnection();
  };
  const revokeAccess = (): Promise<void> => {
    fitnessNetwork.setStatus('revoked');
    return networkConnection.refreshConnection();
  };
  return (
    <Section
      title="Fitness network"
      detail={`Files received: ${fitnessNetwork.uploadRequests.length}`}
    >
      <DevChoice
        label="Network is configured"
        values={[true, false]}
        value={isConfigured}
        onChange={setConfigured}
      />
      <DevChoice
        label="Consent page"
        values={CONSENT_RESPONSES}
        value={useStore(authBrowser.consentResponse)}
        onChange={authBrowser.consentResponse.setState}
      />
      <DevChoice
        label="Uploads"
        values={UPLOAD_BEHAVIORS}
        value={uploadBehavior}
        onChange={(value) => fitnessNetwork.state.setState({ uploadBehavior: value })}
      />
      <DevAction label="Revoke access at the network" action={revokeAccess} />
    </Section>
  );
}

export const createConnectionsScenarios: ScenarioFactory = (fakes) => {
  identifyCaller(fakes);
  void persistConnections(fakes.fitnessNetwork);
  return {
    panel: (
      <>
        <HealthPanel {...fakes} />
        <NetworkPanel {...fakes} />
      </>
    ),
  };
};
