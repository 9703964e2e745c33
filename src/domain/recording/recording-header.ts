import { z } from 'zod';

import {
  coordinateSchema,
  flagSchema,
  paddleTypeSchema,
  utcOffsetSchema,
} from '../session/session';

const recordingFlagSchema = flagSchema.omit({ lat: true, lon: true }).extend({
  /** Null from a tap without GPS signal until the next fix arrives. */
  position: coordinateSchema.nullable(),
});

/** Everything about a recording except its points. It changes on user actions, not on each fix. */
export const recordingHeaderSchema = z.object({
  id: z.uuid(),
  type: paddleTypeSchema,
  state: z.enum(['recording', 'paused']),
  /** In the future while a delayed start counts down. */
  startTime: z.int(),
  utcOffsetMin: utcOffsetSchema,
  /** The time of the latest Start, Pause or Resume. */
  stateChangeTime: z.int(),
  /** The time of the latest user action of any kind. */
  lastActionTime: z.int(),
  flags: z.array(recordingFlagSchema),
});

export type RecordingFlag = z.infer<typeof recordingFlagSchema>;
export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;
