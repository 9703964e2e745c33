import type { Unsubscribe } from '@/services/unsubscribe';

import type { SessionSaver } from '../session-saver';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class WatchSync implements BackgroundWorkflow {
  constructor(
    private readonly context: WorkflowContext,
    private readonly sessionSaver: SessionSaver,
  ) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }
}
