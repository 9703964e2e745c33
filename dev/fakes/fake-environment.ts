import type { Services } from '@/services/services';

/** What the fake of a remote service depends on: it fails while `connectivity` is offline. */
export type FakeEnvironment = Pick<Services, 'clock' | 'connectivity'>;
