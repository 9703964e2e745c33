import type { Unsubscribe } from '@/services/unsubscribe';

import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class HealthExporter implements BackgroundWorkflow {
  constructor(private readonly context: WorkflowContext) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }
}
