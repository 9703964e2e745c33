import type { Unsubscribe } from '@/services/unsubscribe';

import type { NetworkConnection } from './network-connection';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class UploadQueue implements BackgroundWorkflow {
  constructor(
    private readonly context: WorkflowContext,
    private readonly connection: NetworkConnection,
  ) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }
}
