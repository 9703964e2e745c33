import type { CloudSync } from '@/services/cloud-sync/cloud-sync';

import type { FakeEnvironment } from './fake-environment';

export interface FakeCloudSync extends CloudSync {}

export function createFakeCloudSync(_environment: FakeEnvironment): FakeCloudSync {
  return {};
}
