import type { HealthWriter } from '@/services/health/health-writer';

export interface FakeHealthWriter extends HealthWriter {}

export function createFakeHealthWriter(): FakeHealthWriter {
  return {};
}
