import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Section } from '@/components/ui/Section';
import { buildSession } from '@/domain/session/build-session';
import { useRuntime } from '@/hooks/use-runtime';
import { expoFileSharing } from '@/services/file-sharing/expo-sharing-adapter';
import { viewShotImageSharing } from '@/services/image-sharing/view-shot-adapter';
import type { AppRuntime } from '@/workflows/app-runtime';

import { DevAction } from '../panel/DevAction';
import { EDGE_CASE_SESSIONS, type EdgeCaseName } from '../sample-data/edge-case-sessions';
import { browserFileSharing, browserImageSharing } from '../simulation/browser-sharing';
import type { ScenarioFactory } from './scenario';

const ACTION_LABELS: [EdgeCaseName, string][] = [
  ['veryShort', 'Add a very short paddle'],
  ['twelveHours', 'Add a 12-hour paddle'],
  ['withoutGps', 'Add a watch paddle without GPS'],
];

/** Stores the session, ending now, and returns its id. */
async function addEdgeCaseSession(
  { services, sessionStore }: AppRuntime,
  name: EdgeCaseName,
): Promise<string> {
  const input = {
    ...EDGE_CASE_SESSIONS[name](services.clock.getTime()),
    id: services.ids.generateId(),
  };
  await sessionStore.addSession(buildSession(input));
  return input.id;
}

function SessionPanel(): ReactNode {
  const runtime = useRuntime();
  return (
    <Section title="Sessions">
      {ACTION_LABELS.map(([name, label]) => (
        <DevAction key={name} label={label} action={() => addEdgeCaseSession(runtime, name)} />
      ))}
    </Section>
  );
}

export const createSessionScenarios: ScenarioFactory = () => ({
  services:
    Platform.OS === 'web'
      ? { fileSharing: browserFileSharing, imageSharing: browserImageSharing }
      : { fileSharing: expoFileSharing, imageSharing: viewShotImageSharing },
  panel: <SessionPanel />,
  testControls: { addEdgeCaseSession },
});
