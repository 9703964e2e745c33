import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

/** Returns the clock's time, updated every `intervalMs` and on returning to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const updateTime = (): void => {
      if (appLifecycle.isForeground()) setNow(clock.getTime());
    };
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = appLifecycle.addListener(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);

  return now;
}
