import type { ReactNode } from 'react';

export function LaunchWeatherItems(): ReactNode {
  return null;
}
