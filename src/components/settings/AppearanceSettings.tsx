import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';

import { ChoiceSetting } from './ChoiceSetting';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function AppearanceSettings(): ReactNode {
  return (
    <Section title="Appearance" detail="Light reads best in sun">
      <ListGroup>
        <ChoiceSetting name="appearance" label="Theme" options={APPEARANCE_OPTIONS} />
      </ListGroup>
    </Section>
  );
}
