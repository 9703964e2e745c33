/** The colours of text and icons. Each is a 6-digit hex value with 4.5:1 contrast on cards. */
interface ForegroundColors {
  textPrimary: string;
  textSecondary: string;
  accent: string;
  success: string;
  warning: string;
  danger: string;
  cadence: string;
  wind: string;
  heartRate: string;
  personalBest: string;
}

interface ThemeColors extends ForegroundColors {
  /** Text on a surface that is filled with a foreground colour. */
  textOnAccent: string;
  background: string;
  card: string;
  control: string;
  border: string;
  divider: string;
  scrim: string;
  mapBackground: string;
}

export type Tone = keyof ForegroundColors;
export type ColorName = keyof ThemeColors;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: ThemeColors;
  /** From slow to fast. */
  paceBands: readonly string[];
  /** The background gradients at the top left, top right and bottom, or null for a flat colour. */
  backdropGlows: readonly [string, string, string] | null;
  /** The opacity of a tone when it fills the area behind text of the same tone. */
  tintOpacity: number;
}

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    textPrimary: '#FFFFFF',
    textSecondary: '#A6ADB8',
    accent: '#4DA3FF',
    success: '#30D158',
    warning: '#FF9F43',
    danger: '#FF6B61',
    cadence: '#35D6E8',
    wind: '#35D6E8',
    heartRate: '#FF5C8A',
    personalBest: '#A78BFA',
    textOnAccent: '#04101F',
    background: '#080A0D',
    card: 'rgba(190,215,255,0.06)',
    control: '#161B24',
    border: 'rgba(255,255,255,0.12)',
    divider: 'rgba(255,255,255,0.08)',
    scrim: 'rgba(0,0,0,0.6)',
    mapBackground: '#0A1626',
  },
  paceBands: ['#3B82F6', '#35D6E8', '#F5E05A', '#FF9F43', '#FF453A'],
  backdropGlows: ['#15293D', '#1D1335', '#08181D'],
  tintOpacity: 0.16,
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    textPrimary: '#06101C',
    textSecondary: '#44546A',
    accent: '#0B5FC4',
    success: '#12742F',
    warning: '#9A4A00',
    danger: '#C01818',
    cadence: '#08708A',
    wind: '#08708A',
    heartRate: '#C2185B',
    personalBest: '#6236C9',
    textOnAccent: '#FFFFFF',
    background: '#F4F8FC',
    card: '#FFFFFF',
    control: '#FFFFFF',
    border: 'rgba(6,16,28,0.16)',
    divider: 'rgba(6,16,28,0.1)',
    scrim: 'rgba(6,16,28,0.45)',
    mapBackground: '#DCEBFA',
  },
  paceBands: ['#1D4ED8', '#0891B2', '#A68A00', '#E06A00', '#D01818'],
  backdropGlows: null,
  tintOpacity: 0.1,
};

/** Appends an alpha channel to a 6-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getTintColor(theme: Theme, tone: Tone): string {
  return applyOpacity(theme.colors[tone], theme.tintOpacity);
}
