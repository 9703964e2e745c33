import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { spacing } from '@/themes/tokens';

export interface FocusScrollHandlers {
  /** For the field's container, which must be a direct child of the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export interface FocusScroll {
  scrollRef: RefObject<ScrollView | null>;
  handleScrollViewLayout: () => void;
  fieldHandlers: FocusScrollHandlers;
}

/**
 * Scrolls a focused field to the top of its scroll view, and again when the keyboard shrinks that
 * view. The platforms reveal only the caret's line of a multiline field, if anything.
 */
export function useFocusScroll(): FocusScroll {
  const scrollRef = useRef<ScrollView>(null);
  const field = useRef({ offsetY: 0, isFocused: false });

  const revealField = (): void => {
    const { offsetY, isFocused } = field.current;
    if (isFocused) scrollRef.current?.scrollTo({ y: offsetY - spacing.xs });
  };
  const fieldHandlers: FocusScrollHandlers = {
    onLayout({ nativeEvent }) {
      field.current.offsetY = nativeEvent.layout.y;
      revealField();
    },
    onFocusChange(isFocused) {
      field.current.isFocused = isFocused;
      revealField();
    },
  };
  return { scrollRef, handleScrollViewLayout: revealField, fieldHandlers };
}
