import type { WindReading } from '@/domain/weather/weather-report';
import { classifyWindStrength, type WindStrength } from '@/domain/weather/wind-strength';
import type { Tone } from '@/themes/theme';

const STRENGTH_TONES: Record<WindStrength, Tone> = {
  light: 'wind',
  moderate: 'warning',
  strong: 'danger',
};

export function getWindTone(wind: WindReading): Tone {
  const strength = classifyWindStrength(wind);
  return strength ? STRENGTH_TONES[strength] : 'textSecondary';
}
