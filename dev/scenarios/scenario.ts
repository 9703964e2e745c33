import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import type { FakeServices } from '../fakes/fake-services';

/** What one area of the app adds to the dev entry point. */
interface Scenarios {
  /** Services to use in place of the fakes. */
  services?: Partial<Services>;
  /** A section of the dev panel. */
  panel?: ReactElement;
  /** Values that browser tests reach through `globalThis.wakelineDev`. */
  testControls?: Record<string, unknown>;
}

export type ScenarioFactory = (fakes: FakeServices) => Scenarios;
