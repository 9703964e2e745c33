import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { WeatherCondition } from '@/domain/weather/weather-report';

const CONDITION_ICONS: Record<WeatherCondition, { day: IconName; night?: IconName }> = {
  clear: { day: 'weather-sunny', night: 'weather-night' },
  partlyCloudy: { day: 'weather-partly-cloudy', night: 'weather-night-partly-cloudy' },
  overcast: { day: 'weather-cloudy' },
  fog: { day: 'weather-fog' },
  drizzle: { day: 'weather-rainy' },
  rain: { day: 'weather-pouring' },
  snow: { day: 'weather-snowy-heavy' },
  showers: { day: 'weather-partly-rainy', night: 'weather-rainy' },
  snowShowers: { day: 'weather-partly-snowy', night: 'weather-snowy' },
  thunderstorm: { day: 'weather-lightning-rainy' },
};

interface ConditionIconProps {
  condition: WeatherCondition | null;
  isDaytime: boolean;
}

export function ConditionIcon({ condition, isDaytime }: ConditionIconProps): ReactNode {
  if (condition === null) return <Icon name="cloud-question-outline" color="textSecondary" />;
  const { day, night = day } = CONDITION_ICONS[condition];
  const color = condition === 'thunderstorm' ? 'danger' : 'textSecondary';
  return <Icon name={isDaytime ? day : night} color={color} />;
}
