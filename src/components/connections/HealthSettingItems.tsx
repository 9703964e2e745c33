import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SwitchItem } from '@/components/ui/SwitchItem';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';

import { HealthProblemRow } from './HealthProblemRow';

export function HealthSettingItems(): ReactNode {
  const { health } = useRuntime();
  const { healthEnabled } = useSettings();
  const permissionProblem = useStore(health.state, (state) => state.permissionProblem);
  const [setHealthEnabled, isPending] = useAsyncAction(
    (isEnabled: boolean) => (isEnabled ? health.enableHealth() : health.disableHealth()),
    'The Health setting couldn’t be changed. Try again.',
  );
  return (
    <>
      <SwitchItem
        icon="heart-pulse"
        tone="heartRate"
        title="Health"
        subtitle="Count paddles toward your goals"
        value={healthEnabled}
        disabled={isPending}
        onChange={setHealthEnabled}
      />
      {permissionProblem && <HealthProblemRow problem={permissionProblem} />}
    </>
  );
}
