import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Section } from '@/components/ui/Section';

export function ImportIntroduction(): ReactNode {
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your paddles"
        message="Choose as many GPX files as you like. Paddles you already have are skipped."
      />
      <Section title="Where to find your files">
        <ListGroup>
          <ListItem
            icon="web"
            title="Garmin Connect, Strava"
            subtitle="Open the activity on the website and export it as GPX"
          />
          <ListItem
            icon="watch"
            tone="cadence"
            title="Coros, Suunto"
            subtitle="Export from the activity’s menu"
          />
          <ListItem
            icon="heart-outline"
            tone="heartRate"
            title="Apple Health"
            subtitle="Export all health data, then open the workout-routes folder"
          />
        </ListGroup>
      </Section>
    </>
  );
}
