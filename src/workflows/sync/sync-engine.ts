import type { Unsubscribe } from '@/services/unsubscribe';

import type { AccountManager } from '../account/account-manager';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class SyncEngine implements BackgroundWorkflow {
  constructor(
    private readonly context: WorkflowContext,
    private readonly account: AccountManager,
  ) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }
}
