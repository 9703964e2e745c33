import type { Settings } from '@/domain/settings';
import type { SystemAppearance } from '@/services/system-appearance/system-appearance';

export interface FakeSystemAppearance extends SystemAppearance {
  appearance: Settings['appearance'];
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const fake: FakeSystemAppearance = {
    appearance: 'system',
    setAppearance(appearance) {
      fake.appearance = appearance;
    },
  };
  return fake;
}
