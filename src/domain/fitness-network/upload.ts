import { z } from 'zod';

import { syncedSessionSchema, type DeviceFields, type Session } from '../session/session';

export const MAX_UPLOAD_ATTEMPT_COUNT = 3;
/** 80 hours of points, cadence and heart rate at 1 Hz. */
const MAX_UPLOAD_CHUNK_COUNT = 120;

/**
 * Carries the stored chunks, from which the function writes the GPX file. For 48 hours that file
 * exceeds the 32 MB limit of a function request, and the chunks are about a sixth of its size.
 */
export const uploadRequestSchema = z.object({
  session: syncedSessionSchema.pick({
    id: true,
    type: true,
    startedAt: true,
    utcOffsetMin: true,
    flags: true,
  }),
  chunks: z.array(z.string()).max(MAX_UPLOAD_CHUNK_COUNT),
});

export const uploadResultSchema = z.union([
  z.object({ status: z.literal('uploaded'), activityId: z.string() }),
  z.object({ status: z.literal('rateLimited'), retryAfterMs: z.number().nonnegative() }),
  z.object({ status: z.enum(['notStarted', 'processing', 'notConnected', 'failed']) }),
]);

export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;

export function isUploadQueued({ uploadState }: Pick<DeviceFields, 'uploadState'>): boolean {
  return uploadState === 'pending' || uploadState === 'uploading';
}

/** `remoteActivityId` is set once, and syncs without a change to `updatedAt`. */
export function applyUploadSuccess(session: Session, activityId: string): Session {
  if (session.remoteActivityId !== null) return { ...session, uploadState: 'uploaded' };
  return { ...session, uploadState: 'uploaded', remoteActivityId: activityId, syncState: 'local' };
}

export function applyUploadFailure(session: Session): Session {
  const uploadAttemptCount = session.uploadAttemptCount + 1;
  const uploadState = uploadAttemptCount < MAX_UPLOAD_ATTEMPT_COUNT ? 'pending' : 'failed';
  return { ...session, uploadAttemptCount, uploadState };
}
