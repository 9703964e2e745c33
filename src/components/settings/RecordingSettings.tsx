import type { ReactNode } from 'react';

import { StartOptions } from '@/components/record-setup/StartOptions';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchItem } from '@/components/ui/SwitchItem';
import { useSetting } from '@/hooks/use-settings';

export function RecordingSettings(): ReactNode {
  const [keepScreenOn, setKeepScreenOn] = useSetting('keepScreenOn');
  return (
    <Section title="On the water">
      <ListGroup>
        <SwitchItem
          icon="brightness-6"
          tone="warning"
          title="Keep screen on"
          subtitle="While recording. Uses more battery."
          value={keepScreenOn}
          onChange={setKeepScreenOn}
        />
        <StartOptions />
      </ListGroup>
    </Section>
  );
}
