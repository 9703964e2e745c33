import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

export interface FocusScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For a view that starts at the top of the scroll view and contains the field. */
  contentRef: RefObject<View | null>;
  /** Takes the field's container on focus, and null on blur. */
  setFocusedField: (field: View | null) => void;
  /** For the scroll view's `onLayout`, which runs when the keyboard shrinks it. */
  revealFocusedField: () => void;
}

/**
 * Scrolls a focused field to the top of its scroll view, clear of the keyboard. The platforms
 * reveal at most the caret's line of a multiline field.
 */
export function useFocusScroll(): FocusScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);

  const revealFocusedField = (): void => {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  };
  const setFocusedField = (field: View | null): void => {
    focusedField.current = field;
    revealFocusedField();
  };
  return { scrollRef, contentRef, setFocusedField, revealFocusedField };
}
