import type { ViewStyle } from 'react-native';

/** Returns the style of a circle that is centred on its parent's top left corner. */
export function createDotStyle(diameter: number): ViewStyle {
  const radius = diameter / 2;
  return { left: -radius, top: -radius, width: diameter, height: diameter, borderRadius: radius };
}
