import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PaddleType } from '@/domain/session/session';
import type { ColorName } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | 'stand-up-paddling';

export const PADDLE_TYPE_ICONS: Record<PaddleType, IconName> = {
  kayak: 'kayaking',
  crew: 'rowing',
  sup: 'stand-up-paddling',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** The icon font has no SUP glyph. This one uses the font's 24-unit grid and stroke weight. */
function SupGlyph({ size, color }: { size: number; color: string }): ReactNode {
  const stroke = {
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={10.4} cy={3.4} r={2} fill={color} />
      <Path d="M9.8 7.7L8.7 11.8" strokeWidth={3.2} {...stroke} />
      <Path d="M8.2 12.2L7.2 18M9.2 12.2L11 14.8L10.8 18" strokeWidth={2} {...stroke} />
      <Path d="M10.2 7.2L13.2 6.6L15 4.4M10.2 8L13 10.4L16.2 10.6" strokeWidth={1.7} {...stroke} />
      <Path d="M14.8 3L17.4 15" strokeWidth={1.3} {...stroke} />
      <Path d="M17.4 14.8L17.9 17.2" strokeWidth={2.6} {...stroke} />
      <Path d="M1.5 19.4H19L23 18.6Q22 22 18 22H4.5Q2 22 1.5 19.4Z" fill={color} />
    </Svg>
  );
}

/** Decorative: the text or control next to it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (name === 'stand-up-paddling') return <SupGlyph size={size} color={colors[color]} />;
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
