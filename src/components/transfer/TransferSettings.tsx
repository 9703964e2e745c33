import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';

export function TransferSettings(): ReactNode {
  return (
    <Section title="Your paddles">
      <ListGroup>
        <ListItem
          icon="tray-arrow-down"
          title="Import GPX"
          subtitle="From other apps"
          onPress={() => router.navigate('/import')}
        />
        <ListItem
          icon="tray-arrow-up"
          title="Export all"
          subtitle="One zip of GPX files"
          onPress={() => router.navigate('/export')}
        />
      </ListGroup>
    </Section>
  );
}
