import type { Unsubscribe } from '@/services/unsubscribe';

import type { Recorder } from '../recorder/recorder';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class RecordingAids implements BackgroundWorkflow {
  constructor(
    private readonly context: WorkflowContext,
    private readonly recorder: Recorder,
  ) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }
}
