import { onAuthStateChanged, type Auth } from 'firebase/auth';

import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { AuthService } from './auth-service';

export function createFirebaseAuthService(
  auth: Auth,
  _cloudFunctions: CloudFunctions,
): AuthService {
  return {
    addUserListener: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email ?? '' }),
      ),
  };
}
