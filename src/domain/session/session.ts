import { z } from 'zod';

export const PADDLE_TYPES = ['kayak', 'crew', 'sup'] as const;
export const BEST_EFFORT_DISTANCES_M = [500, 1000, 2000, 5000, 10_000] as const;
export const MAX_NOTES_LENGTH = 500;
export const MAX_FLAG_LABEL_LENGTH = 60;
export const MAX_FLAG_COUNT = 1000;

export const paddleTypeSchema = z.enum(PADDLE_TYPES);
export const utcOffsetSchema = z.int().min(-1440).max(1440);
export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export const flagSchema = coordinateSchema.extend({
  id: z.uuid(),
  t: z.int(),
  label: z.string().max(MAX_FLAG_LABEL_LENGTH),
});

/** UTC with exactly three fractional digits, so string order equals time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const measurementSchema = z.number().nonnegative();
const countSchema = z.int().nonnegative();

const windSchema = z.object({
  windMps: measurementSchema,
  /** The direction that the wind comes from. */
  windDirDeg: z.number().min(0).max(360),
  gustMps: measurementSchema.nullable(),
});

const syncedBaseSchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  // These two are set once and sync without changing updatedAt.
  remoteActivityId: z.string().max(100).nullable(),
  healthSaved: z.boolean(),
});

export const syncedTombstoneSchema = syncedBaseSchema.extend({ deleted: z.literal(true) });

/** The fields of a session that are equal on every device. */
export const syncedSessionSchema = syncedBaseSchema.extend({
  deleted: z.literal(false),
  state: z.literal('saved'),
  type: paddleTypeSchema,
  source: z.enum(['phone', 'watch', 'import']),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Minutes east of UTC where the session was paddled. */
  utcOffsetMin: utcOffsetSchema,
  elapsedSec: countSchema,
  movingSec: countSchema,
  distanceM: measurementSchema,
  avgPaceSecPerKm: measurementSchema.nullable(),
  bestPaceSecPerKm: measurementSchema.nullable(),
  strokeCount: countSchema.nullable(),
  avgSpm: measurementSchema.nullable(),
  avgHr: countSchema.nullable(),
  /** Null unless a device measured it. */
  energyKcal: measurementSchema.nullable(),
  /** The fastest moving time over each of BEST_EFFORT_DISTANCES_M that the session covers. */
  bestEfforts: z
    .array(z.object({ distanceM: countSchema, durationSec: measurementSchema }))
    .max(BEST_EFFORT_DISTANCES_M.length),
  wind: windSchema.nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  flags: z.array(flagSchema).max(MAX_FLAG_COUNT),
  firstPoint: coordinateSchema.extend({ t: z.int() }).nullable(),
  routePreview: z
    .string()
    .max(3000)
    .regex(/^(M\d+ \d+(L\d+ \d+)*)*$/),
  pointCount: countSchema,
  chunkCount: countSchema,
});

/** The fields that never leave this device. */
const deviceFieldsSchema = z.object({
  /** Null until an account adopts the record. */
  ownerUid: z.string().nullable(),
  /** The records whose syncState is `local` form the queue of unsent changes. */
  syncState: z.enum(['local', 'synced', 'conflict']),
  /** The local notes that lost a merge. */
  conflictNotes: z.string().nullable(),
  uploadState: z.enum(['none', 'pending', 'uploading', 'uploaded', 'failed']),
  uploadAttemptCount: countSchema,
  /** True while this device still has to write the session to the health store. */
  healthPending: z.boolean(),
});

const sessionSchema = syncedSessionSchema.extend(deviceFieldsSchema.shape);
const tombstoneSchema = syncedTombstoneSchema.extend(deviceFieldsSchema.shape);
export const sessionRecordSchema = z.discriminatedUnion('deleted', [
  sessionSchema,
  tombstoneSchema,
]);

export type PaddleType = z.infer<typeof paddleTypeSchema>;
export type Flag = z.infer<typeof flagSchema>;
export type Wind = z.infer<typeof windSchema>;
export type SyncedSession = z.infer<typeof syncedSessionSchema>;
export type DeviceFields = z.infer<typeof deviceFieldsSchema>;
/** A session's summary. Its series are stored separately, in `chunkCount` chunks. */
export type Session = z.infer<typeof sessionSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type SessionRecord = Session | Tombstone;
export type SessionSource = Session['source'];

export const INITIAL_DEVICE_FIELDS: DeviceFields = {
  ownerUid: null,
  syncState: 'local',
  conflictNotes: null,
  uploadState: 'none',
  uploadAttemptCount: 0,
  healthPending: false,
};
