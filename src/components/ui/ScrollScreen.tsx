import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { spacing } from '@/themes/tokens';

import { Screen } from './Screen';

interface ScrollScreenProps extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content, above the tab bar and the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  header,
  footer,
  scrollRef,
  ...scrollProps
}: ScrollScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomInset },
          ]}
          {...scrollProps}
        />
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
