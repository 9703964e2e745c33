import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';

export function ExportIntroduction(): ReactNode {
  return (
    <>
      <EmptyState
        icon="tray-arrow-up"
        title="Take your paddles"
        message="Get one zip with a GPX file for every paddle, to keep or to open in other apps."
      />
      <Section title="In each file">
        <ListGroup>
          <ListItem icon="map-marker-path" title="Route and times" />
          <ListItem icon="flag-variant" tone="warning" title="Flags and notes" />
          <ListItem
            icon="heart-pulse"
            tone="heartRate"
            title="Heart rate and cadence"
            subtitle="Where they were recorded"
          />
        </ListGroup>
      </Section>
    </>
  );
}
