import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from './Surface';

/** A card of ListItem, SwitchItem or ListRow children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Surface isPadded={false}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // Every row draws a divider above itself. The negative margin clips that of the first row.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
