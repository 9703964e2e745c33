import type { ReactNode } from 'react';

import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { SPLIT_NAMES } from '@/domain/recording-aids/split-announcement';
import { useSetting, useSettings } from '@/hooks/use-settings';

const START_DELAY_OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 30, label: '30 s' },
  { value: 60, label: '1 min' },
  { value: 120, label: '2 min' },
] as const;

/** List rows that both Record setup and Settings show. */
export function StartOptions(): ReactNode {
  const { paceUnit } = useSettings();
  const [spokenSplitsEnabled, setSpokenSplitsEnabled] = useSetting('spokenSplitsEnabled');
  return (
    <>
      <SwitchItem
        icon="volume-high"
        tone="personalBest"
        title="Spoken splits"
        subtitle={`Every ${SPLIT_NAMES[paceUnit]}`}
        value={spokenSplitsEnabled}
        onChange={setSpokenSplitsEnabled}
      />
      <ChoiceSetting name="startDelaySec" label="Start delay" options={START_DELAY_OPTIONS} />
    </>
  );
}
