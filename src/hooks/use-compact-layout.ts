import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

/** Large text counts as a small window, because the same content needs more room. */
export function useCompactLayout(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = Math.max(1, fontScale);
  return {
    isNarrow: width / textScale < MIN_REGULAR_WIDTH,
    isShort: (height - insets.top - insets.bottom) / textScale < MIN_REGULAR_HEIGHT,
  };
}
