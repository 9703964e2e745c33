import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { StepperItem } from '@/components/ui/StepperItem';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { ALERT_GRACE_RANGE_SEC, MIN_CADENCE_RANGE_SPM } from '@/domain/settings';
import { useSetting } from '@/hooks/use-settings';

import { WatchImportNotice } from './WatchImportNotice';
import { WatchStatusItem } from './WatchStatusItem';

const GRACE_STEP_SEC = 5;

export function WatchSettings(): ReactNode {
  const [isAlertEnabled, setIsAlertEnabled] = useSetting('minCadenceEnabled');
  const [minCadenceSpm, setMinCadenceSpm] = useSetting('minCadenceSpm');
  const [alertGraceSec, setAlertGraceSec] = useSetting('alertGraceSec');
  return (
    <Section title="Watch">
      <WatchImportNotice />
      <ListGroup>
        <WatchStatusItem />
        <SwitchItem
          icon="vibrate"
          tone="cadence"
          title="Low cadence alert"
          subtitle="Kayak and crew"
          value={isAlertEnabled}
          onChange={setIsAlertEnabled}
        />
        <StepperItem
          title="Minimum"
          valueName="minimum cadence"
          unit="spm"
          {...MIN_CADENCE_RANGE_SPM}
          value={minCadenceSpm}
          onChange={setMinCadenceSpm}
        />
        <StepperItem
          title="Alert after"
          valueName="grace period"
          unit="s"
          {...ALERT_GRACE_RANGE_SEC}
          step={GRACE_STEP_SEC}
          value={alertGraceSec}
          onChange={setAlertGraceSec}
        />
      </ListGroup>
    </Section>
  );
}
