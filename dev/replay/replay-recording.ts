import { z } from 'zod';

import { paddleTypeSchema, type Session } from '@/domain/session/session';
import { AppRuntime } from '@/workflows/app-runtime';

import { createFakeClock } from '../fakes/fake-clock';
import { createFakeServices } from '../fakes/fake-services';

/** JSON writes NaN as null. */
const coordinateSchema = z
  .number()
  .nullable()
  .transform((degrees) => degrees ?? NaN);

const eventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['start', 'pause', 'resume', 'finish', 'restart']), t: z.number() }),
  z.object({ kind: z.literal('flag'), t: z.number(), label: z.string().default('') }),
  z.object({
    kind: z.literal('fix'),
    t: z.number(),
    lat: coordinateSchema,
    lon: coordinateSchema,
    accuracyM: z.number().nullable().default(null),
    speedMps: z.number().nullable().default(null),
  }),
]);

export const recordingFileSchema = z.object({
  type: paddleTypeSchema,
  events: z.array(eventSchema),
});

export interface ReplayResult {
  session: Session;
  /** The stopped runtime whose storage holds the session. */
  runtime: AppRuntime;
}

/** A fix has only its own timestamp, so its delivery is limited to between the adjacent actions. */
function listDeliveryTimes(events: readonly z.infer<typeof eventSchema>[]): number[] {
  const times = events.map(({ t }) => Math.round(t));
  let nextActionTime = Infinity;
  for (let index = events.length - 1; index >= 0; index--) {
    if (events[index].kind === 'fix') times[index] = Math.min(times[index], nextActionTime);
    else nextActionTime = times[index];
  }
  for (let index = 1; index < events.length; index++) {
    if (events[index].kind === 'fix') times[index] = Math.max(times[index], times[index - 1]);
  }
  return times;
}

/** Runs the events, in delivery order, through the real recorder and storage. */
export async function replayRecording({
  type,
  events,
}: z.infer<typeof recordingFileSchema>): Promise<ReplayResult> {
  const clock = createFakeClock(0);
  const services = createFakeServices(clock);
  const launchRuntime = async (): Promise<AppRuntime> => {
    const launchedRuntime = new AppRuntime(services);
    await launchedRuntime.startRuntime();
    // The recorder needs none of the background workflows, whose timers would keep Node running.
    launchedRuntime.stopRuntime();
    return launchedRuntime;
  };

  let runtime = await launchRuntime();
  const deliveryTimes = listDeliveryTimes(events);
  for (const [index, event] of events.entries()) {
    const { recorder } = runtime;
    clock.setTime(deliveryTimes[index]);
    if (event.kind !== 'start' && !recorder.state.getState().recording) continue;
    switch (event.kind) {
      case 'start':
        await recorder.startRecording(type);
        break;
      case 'fix':
        await services.location.emitFixes([event]);
        break;
      case 'flag':
        await recorder.labelFlag((await recorder.dropFlag()).id, event.label);
        break;
      case 'pause':
        await recorder.pauseRecording();
        break;
      case 'resume':
        await recorder.resumeRecording();
        break;
      case 'finish':
        await recorder.finishRecording();
        break;
      case 'restart':
        runtime = await launchRuntime();
        if (runtime.recorder.state.getState().isInterrupted)
          await runtime.recorder.recoverRecording();
        break;
    }
  }

  runtime = await launchRuntime();
  const session = runtime.sessionStore.state.getState().sessions.at(0);
  if (!session) throw new Error('No session was saved: events has no "finish" event');
  return { session, runtime };
}
