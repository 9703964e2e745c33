import { z } from 'zod';

import { paddleTypeSchema } from './session/session';

export const MIN_CADENCE_RANGE_SPM = { min: 10, max: 120 };
export const ALERT_GRACE_RANGE_SEC = { min: 5, max: 120 };

export const settingsSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']).default('dark'),
  distanceUnit: z.enum(['km', 'mi']).default('km'),
  paceUnit: z.enum(['perKm', 'perMi', 'per500m']).default('perKm'),
  windUnit: z.enum(['kmh', 'mph', 'knots', 'mps']).default('kmh'),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).default('celsius'),
  lastPaddleType: paddleTypeSchema.default('kayak'),
  startDelaySec: z.literal([0, 30, 60, 120]).default(0),
  keepScreenOn: z.boolean().default(false),
  spokenSplitsEnabled: z.boolean().default(false),
  healthEnabled: z.boolean().default(false),
  autoUpload: z.boolean().default(false),
  networkConnected: z.boolean().default(false),
  minCadenceEnabled: z.boolean().default(false),
  minCadenceSpm: z.int().min(MIN_CADENCE_RANGE_SPM.min).max(MIN_CADENCE_RANGE_SPM.max).default(40),
  alertGraceSec: z.int().min(ALERT_GRACE_RANGE_SEC.min).max(ALERT_GRACE_RANGE_SEC.max).default(20),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DistanceUnit = Settings['distanceUnit'];
export type PaceUnit = Settings['paceUnit'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
