import type { FitnessNetwork } from '@/services/fitness-network/fitness-network';

import type { FakeEnvironment } from './fake-environment';

export interface FakeFitnessNetwork extends FitnessNetwork {}

export function createFakeFitnessNetwork(_environment: FakeEnvironment): FakeFitnessNetwork {
  return {};
}
