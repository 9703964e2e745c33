import type { IconName } from '@/components/ui/Icon';
import { isUploadQueued, MAX_UPLOAD_ATTEMPT_COUNT } from '@/domain/fitness-network/upload';
import { MIN_ROUTE_POINT_COUNT } from '@/domain/session/build-session';
import type { Session } from '@/domain/session/session';
import type { Tone } from '@/themes/theme';
import type { ConnectionState, ConnectionStatus } from '@/workflows/upload/network-connection';

export type UploadControl = 'upload' | 'retry' | 'connect' | 'busy' | 'done';

interface UploadAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  control?: UploadControl;
}

interface UploadConditions extends ConnectionState {
  isOnline: boolean;
  isRateLimited: boolean;
}

const UNAVAILABLE = {
  icon: 'cloud-off-outline',
  tone: 'textSecondary',
  title: 'Upload not available',
} as const;
const NOT_QUEUED = { icon: 'cloud-upload-outline', tone: 'accent', title: 'Upload now' } as const;
const PENDING = {
  icon: 'cloud-clock-outline',
  tone: 'accent',
  title: 'Waiting to upload',
} as const;
const UPLOADING = {
  icon: 'cloud-upload-outline',
  tone: 'accent',
  title: 'Uploading…',
  control: 'busy',
} as const;
const UPLOADED = { icon: 'cloud-check-outline', tone: 'success', control: 'done' } as const;
const FAILED = {
  icon: 'cloud-alert-outline',
  tone: 'warning',
  title: 'Upload failed',
  subtitle: 'Your paddle is safe on this phone',
  control: 'retry',
} as const;

function getNetworkName({ networkName }: UploadConditions): string {
  return networkName ?? 'your fitness network';
}

/** Returns what the user has to do before anything can upload. */
function getConnectPrompt(conditions: UploadConditions): string | undefined {
  const prompts: Partial<Record<ConnectionStatus, string>> = {
    signedOut: 'Sign in to Wakeline first',
    checking: 'Checking the connection…',
    unreachable: 'Couldn’t check the connection',
    disconnected: `Connect ${getNetworkName(conditions)} first`,
    revoked: `Reconnect ${getNetworkName(conditions)} first`,
  };
  return prompts[conditions.status];
}

function getPendingReason({ uploadAttemptCount }: Session, conditions: UploadConditions): string {
  if (!conditions.isOnline) return 'Starts when you’re back online';
  if (conditions.isRateLimited) {
    return `${getNetworkName(conditions)} is busy. Trying again within 15 minutes.`;
  }
  return uploadAttemptCount > 0
    ? `Attempt ${uploadAttemptCount} of ${MAX_UPLOAD_ATTEMPT_COUNT} failed. Trying again shortly.`
    : `Starts when ${getNetworkName(conditions)} can be reached`;
}

export function getUploadAppearance(
  session: Session,
  conditions: UploadConditions,
): UploadAppearance {
  const networkName = getNetworkName(conditions);
  // A pulled session has a remoteActivityId although this phone never uploaded it.
  if (session.remoteActivityId !== null)
    return { ...UPLOADED, title: `Uploaded to ${networkName}` };
  if (conditions.status === 'notConfigured') {
    return { ...UNAVAILABLE, subtitle: 'No fitness network is set up' };
  }
  if (session.pointCount < MIN_ROUTE_POINT_COUNT) {
    return { ...UNAVAILABLE, subtitle: 'This paddle has no route' };
  }
  if (session.uploadState === 'failed') return FAILED;

  const connectPrompt = getConnectPrompt(conditions);
  if (!isUploadQueued(session)) {
    return connectPrompt
      ? { ...NOT_QUEUED, subtitle: connectPrompt, control: 'connect' }
      : { ...NOT_QUEUED, subtitle: `Share on ${networkName}`, control: 'upload' };
  }
  if (connectPrompt)
    return { ...PENDING, tone: 'warning', subtitle: connectPrompt, control: 'connect' };
  if (session.uploadState === 'uploading' && conditions.isOnline && !conditions.isRateLimited) {
    return { ...UPLOADING, subtitle: `To ${networkName}` };
  }
  return { ...PENDING, subtitle: getPendingReason(session, conditions) };
}
