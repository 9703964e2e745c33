import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { useBottomInset } from '@/hooks/use-bottom-inset';
import { FocusedFieldContext, useFocusScroll } from '@/hooks/use-focus-scroll';
import { spacing } from '@/themes/tokens';

import { Screen } from './Screen';

interface ScrollScreenProps extends Pick<
  ScrollViewProps,
  'bounces' | 'refreshControl' | 'children'
> {
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content, above the tab bar and the keyboard. */
  footer?: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  children,
  ...scrollProps
}: ScrollScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const { scrollRef, contentRef, setFocusedField, revealFocusedField } = useFocusScroll();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {header}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
          contentContainerStyle={styles.scrollContent}
          {...scrollProps}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: footer ? spacing.md : bottomInset }]}
          >
            <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
          </View>
        </ScrollView>
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
