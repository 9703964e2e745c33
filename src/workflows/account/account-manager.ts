import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { AuthError } from '@/services/auth/auth-service';
import type { AuthService, AuthUser, Credentials } from '@/services/auth/auth-service';
import type { Unsubscribe } from '@/services/unsubscribe';
import { StoredValue } from '@/storage/stored-value';

import type { BackgroundWorkflow, WorkflowContext } from '../workflow';
import { applyAuthTimeout } from './auth-timeout';
import { adoptSessions, releaseSessions, requeueSessions } from './session-ownership';

export interface AccountState {
  /**
   * - `unavailable`: the build has no Firebase configuration.
   * - `checking`: Firebase has not confirmed the stored sign-in yet.
   * - `expired`: the sign-in of `user` ended without a request to sign out.
   */
  status: 'unavailable' | 'checking' | 'signedOut' | 'signedIn' | 'expired';
  user: AuthUser | null;
}

const userSchema = z.object({ uid: z.string(), email: z.string() });
const deletionSchema = z.object({ uid: z.string(), requestTime: z.number() });

const ID_TOKEN_LIFETIME_MS = 3_600_000;

/** Signs in and out, and updates the `ownerUid` of this device's sessions. */
export class AccountManager implements BackgroundWorkflow {
  readonly state = createStore<AccountState>(() => ({ status: 'unavailable', user: null }));
  private readonly transitionMutex = new Mutex();
  /** Present from sign-in until the user signs out. */
  private readonly storedUser: StoredValue<AuthUser>;
  /** The user who signed in last. Signing out does not remove it. */
  private readonly storedLastUser: StoredValue<AuthUser>;
  /** A deletion that the server may have completed. It outlives a crash or a lost response. */
  private readonly storedDeletion: StoredValue<z.infer<typeof deletionSchema>>;

  constructor(private readonly context: WorkflowContext) {
    const { storage } = context.services;
    this.storedUser = new StoredValue(storage, 'account/user', userSchema);
    this.storedLastUser = new StoredValue(storage, 'account/lastUser', userSchema);
    this.storedDeletion = new StoredValue(storage, 'account/deletion', deletionSchema);
  }

  startWorkflow(): Unsubscribe {
    const { auth } = this.context.services;
    if (!auth) return () => undefined;
    // After a storage error the user signs in again, and that form reports the error.
    const handleStorageError = (): void => this.publishSignOut(this.state.getState().user);
    this.state.setState({ status: 'checking' });
    this.loadStoredUser().catch(handleStorageError);
    return auth.addUserListener((user) => void this.applyUser(user).catch(handleStorageError));
  }

  /** Returns null unless a user is signed in and owns this device's History. */
  getSignedInUid(): string | null {
    const { status, user } = this.state.getState();
    return status === 'signedIn' && user ? user.uid : null;
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.completeSignIn(this.requireAuth().signIn(credentials));
  }

  createAccount(credentials: Credentials): Promise<void> {
    return this.completeSignIn(this.requireAuth().createAccount(credentials));
  }

  sendPasswordReset(email: string): Promise<void> {
    return applyAuthTimeout(this.requireAuth().sendPasswordReset(email));
  }

  /** The account's sessions stay in History, and its unsent changes stay queued. */
  async signOut(): Promise<void> {
    await this.clearFailedDeletion();
    await this.storedUser.removeValue();
    await this.requireAuth().signOut();
    await this.applyUser(null);
  }

  /** Deletes the account and its cloud data. Its sessions stay on this device with no owner. */
  async deleteAccount(password: string): Promise<void> {
    const auth = this.requireAuth();
    const uid = this.getSignedInUid();
    if (uid === null) throw new AuthError('signInExpired', 'No user is signed in');
    await applyAuthTimeout(auth.verifyPassword(password));
    await this.storedDeletion.writeValue({
      uid,
      requestTime: this.context.services.clock.getTime(),
    });
    try {
      await auth.deleteAccount();
    } catch (error) {
      const isOutcomeUnknown = error instanceof AuthError && error.code === 'unreachable';
      if (!isOutcomeUnknown) await this.storedDeletion.removeValue();
      // The server deletes the sessions before the user, so the account may now lack some.
      await requeueSessions(this.context.sessionStore, uid);
      throw error;
    }
    await this.signOut();
  }

  private requireAuth(): AuthService {
    const { auth } = this.context.services;
    if (!auth) throw new Error('services.auth is null: the build has no Firebase configuration');
    return auth;
  }

  /** A request that succeeds after its timeout still signs in. */
  private completeSignIn(request: Promise<AuthUser>): Promise<void> {
    return applyAuthTimeout(request.then((user) => this.applyUser(user)));
  }

  /** Firebase can take a minute to confirm a sign-in on a bad network. */
  private loadStoredUser(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const user = await this.storedUser.readValue();
      this.state.setState({ status: user ? 'checking' : 'signedOut', user });
    });
  }

  /** Idempotent, so the next launch completes a transition that a crash interrupted. */
  private applyUser(user: AuthUser | null): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const deletion = await this.storedDeletion.readValue();
      if (deletion && deletion.uid !== user?.uid) await this.finishDeletion(deletion.uid);
      const previousUser = await this.storedUser.readValue();
      if (!user) return this.publishSignOut(previousUser);
      if (user.uid !== previousUser?.uid) await this.storedUser.writeValue(user);
      await this.replaceLastUser(user);
      await adoptSessions(this.context.sessionStore, user.uid);
      this.state.setState({ status: 'signedIn', user });
    });
  }

  /** An email address gets a new uid only after its account was deleted, possibly on another device. */
  private async replaceLastUser(user: AuthUser): Promise<void> {
    const lastUser = await this.storedLastUser.readValue();
    if (lastUser?.uid === user.uid) return;
    if (lastUser?.email === user.email)
      await releaseSessions(this.context.sessionStore, lastUser.uid);
    await this.storedLastUser.writeValue(user);
  }

  /** A deleted account's sign-in ends with its ID token, so one that lasts longer was not deleted. */
  private async clearFailedDeletion(): Promise<void> {
    const deletion = await this.storedDeletion.readValue();
    const now = this.context.services.clock.getTime();
    if (deletion && now - deletion.requestTime > ID_TOKEN_LIFETIME_MS)
      await this.storedDeletion.removeValue();
  }

  private async finishDeletion(uid: string): Promise<void> {
    // This cancels a sync in progress, which would assign the sessions to `uid` again.
    this.publishSignOut(null);
    await releaseSessions(this.context.sessionStore, uid);
    await this.storedUser.removeValue();
    await this.storedDeletion.removeValue();
  }

  private publishSignOut(expiredUser: AuthUser | null): void {
    this.state.setState({ status: expiredUser ? 'expired' : 'signedOut', user: expiredUser });
  }
}
