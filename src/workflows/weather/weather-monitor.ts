import type { Session, Wind } from '@/domain/session/session';
import type { Unsubscribe } from '@/services/unsubscribe';

import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

export class WeatherMonitor implements BackgroundWorkflow {
  constructor(private readonly context: WorkflowContext) {}

  startWorkflow(): Unsubscribe {
    return () => undefined;
  }

  findSessionWind(_session: Session): Wind | null {
    return null;
  }
}
