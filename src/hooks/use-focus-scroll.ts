import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** Takes a field's container on focus, and null on blur. */
type SetFocusedField = (field: View | null) => void;

export const FocusedFieldContext = createContext<SetFocusedField | null>(null);

interface FocusScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For a view that starts at the top of the scroll view and contains the fields. */
  contentRef: RefObject<View | null>;
  setFocusedField: SetFocusedField;
  /** For the scroll view's `onLayout`, which runs when the keyboard shrinks it. */
  revealFocusedField: () => void;
}

/**
 * Scrolls a focused field to the top of its scroll view, clear of the keyboard. The platforms
 * reveal at most the caret's line.
 */
export function useFocusScroll(): FocusScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }, []);
  const setFocusedField = useCallback<SetFocusedField>(
    (field) => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );
  return { scrollRef, contentRef, setFocusedField, revealFocusedField };
}
