import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { Stepper, type StepperProps } from './Stepper';

/** A list row with a title and a Stepper, which moves below the title when both do not fit. */
export function StepperItem({
  title,
  ...stepperProps
}: StepperProps & { title: string }): ReactNode {
  return (
    <ListRow style={styles.row}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <Stepper {...stepperProps} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
});
