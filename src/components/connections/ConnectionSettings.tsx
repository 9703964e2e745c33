import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';

import { HealthSettingItems } from './HealthSettingItems';
import { NetworkSettingItems } from './NetworkSettingItems';

export function ConnectionSettings(): ReactNode {
  return (
    <Section title="Connections">
      <ListGroup>
        <HealthSettingItems />
        <NetworkSettingItems />
      </ListGroup>
    </Section>
  );
}
