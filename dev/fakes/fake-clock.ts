import type { Clock } from '@/services/clock/clock';

interface FakeClock extends Clock {
  setTime: (time: number) => void;
}

export function createFakeClock(initialTime: number): FakeClock {
  let currentTime = initialTime;
  return {
    getTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
  };
}
