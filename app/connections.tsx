import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HealthSettingItems } from '@/components/connections/HealthSettingItems';
import { NetworkSettingItems } from '@/components/connections/NetworkSettingItems';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/themes/tokens';

/** Opens over a session, so that the user can connect and then go back to it. */
export default function ConnectionsRoute(): ReactNode {
  return (
    <ScrollScreen header={<NavigationHeader title="Connections" />}>
      <Section title="Activity goals">
        <ListGroup>
          <HealthSettingItems />
        </ListGroup>
        <AppText variant="caption" color="textSecondary" style={styles.explanation}>
          Each new paddle is saved as a workout with its time and distance. The phone app never
          reads your health data.
        </AppText>
      </Section>
      <Section title="Sharing">
        <ListGroup>
          <NetworkSettingItems />
        </ListGroup>
        <AppText variant="caption" color="textSecondary" style={styles.explanation}>
          An upload includes your route, flags, heart rate and cadence. Your notes stay private. The
          connection belongs to your Wakeline account, so it works on all your phones.
        </AppText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
});
