import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { z } from 'zod';

import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import { AuthError, type AuthService, type AuthUser } from './auth-service';
import { convertAuthError } from './firebase-auth-errors';

function convertUser({ uid, email }: User): AuthUser {
  return { uid, email: email ?? '' };
}

function throwAuthError(error: unknown): never {
  throw convertAuthError(error);
}

export function createFirebaseAuthService(auth: Auth, cloudFunctions: CloudFunctions): AuthService {
  return {
    addUserListener: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && convertUser(user))),

    async signIn({ email, password }) {
      const result = await signInWithEmailAndPassword(auth, email, password).catch(throwAuthError);
      return convertUser(result.user);
    },

    async createAccount({ email, password }) {
      const result = await createUserWithEmailAndPassword(auth, email, password).catch(
        throwAuthError,
      );
      return convertUser(result.user);
    },

    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        const authError = convertAuthError(error);
        // Reporting an unknown address would reveal which addresses have an account.
        if (authError.code !== 'invalidCredentials') throw authError;
      }
    },

    signOut: () => signOut(auth).catch(throwAuthError),

    async verifyPassword(password) {
      const user = auth.currentUser;
      if (!user?.email) throw new AuthError('signInExpired', 'No user is signed in');
      // Without this request, a user who is already deleted would read as a wrong password.
      await user.reload().catch(throwAuthError);
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential).catch(throwAuthError);
    },

    async deleteAccount() {
      await cloudFunctions.callFunction('deleteAccount', null, z.null()).catch(throwAuthError);
    },
  };
}
