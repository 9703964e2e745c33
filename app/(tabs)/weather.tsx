import type { ReactNode } from 'react';

import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function WeatherRoute(): ReactNode {
  return (
    <ScrollScreen>
      <ScreenTitle title="Weather" />
    </ScrollScreen>
  );
}
