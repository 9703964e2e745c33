import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

/** Large text counts as a small window, because the same content needs more room. */
export function useCompactLayout(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  return {
    isNarrow: width / textScale < MIN_REGULAR_WIDTH,
    isShort: height / textScale < MIN_REGULAR_HEIGHT,
  };
}
