import type { HealthWriter } from './health-writer';

export const platformHealthWriter: HealthWriter = {};
