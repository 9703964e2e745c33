import type { AuthorizationResult, Connection } from '@/domain/fitness-network/connection';
import type { UploadRequest, UploadResult } from '@/domain/fitness-network/upload';

/** The signed-in account's link to the fitness network. Every method can throw CloudError. */
export interface FitnessNetwork {
  getConnection: () => Promise<Connection>;
  /** Returns the URL of the network's consent page. */
  startAuthorization: () => Promise<{ authorizationUrl: string }>;
  completeAuthorization: (redirectUrl: string) => Promise<AuthorizationResult>;
  disconnectNetwork: () => Promise<Connection>;
  /** Idempotent: it reports the existing upload of the session, whichever phone started it. */
  uploadSession: (request: UploadRequest) => Promise<UploadResult>;
  getUploadStatus: (sessionId: string) => Promise<UploadResult>;
}
