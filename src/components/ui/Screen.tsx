import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './Backdrop';

export const MAX_CONTENT_WIDTH = 560;

/** The root of a route. It applies the top inset. Content applies `useBottomInset` itself. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Backdrop />
      <View style={[styles.content, { paddingTop: insets.top }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
