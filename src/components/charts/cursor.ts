import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The selected index into the timeline's `cursorTimes`, or null before the first selection. */
export type Cursor = SharedValue<number | null>;

/** Re-renders the caller whenever `cursor` moves, so only a leaf component may call it. */
export function useCursorIndex(cursor: Cursor): number | null {
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => cursor.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setCursorIndex, index);
    },
  );
  return cursorIndex;
}
