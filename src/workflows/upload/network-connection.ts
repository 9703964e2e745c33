import { createStore } from 'zustand/vanilla';

import {
  isAuthorizationRedirect,
  REDIRECT_URI,
  type AuthorizationFailure,
  type Connection,
} from '@/domain/fitness-network/connection';
import type { AuthUser } from '@/services/auth/auth-service';
import type { FitnessNetwork } from '@/services/fitness-network/fitness-network';
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe';

import type { BackgroundWorkflow, WorkflowContext } from '../workflow';
import { ConnectionCache } from './connection-cache';

/** `checking` and `unreachable` occur only while this phone has no copy of the connection. */
export type ConnectionStatus = Connection['status'] | 'signedOut' | 'checking' | 'unreachable';
type ConnectResult = 'connected' | 'cancelled' | AuthorizationFailure;

export interface ConnectionState {
  status: ConnectionStatus;
  networkName: string | null;
  /** The signed-in account while it is connected, and otherwise null. */
  connectedUid: string | null;
}

/** Follows the current account's connection to the fitness network, which the server holds. */
export class NetworkConnection implements BackgroundWorkflow {
  readonly state = createStore<ConnectionState>(() => ({
    status: 'notConfigured',
    networkName: null,
    connectedUid: null,
  }));
  private readonly cache: ConnectionCache;
  /** Undefined until the stored sign-in has been checked. */
  private user: AuthUser | null | undefined;
  /** Incremented by each refresh and change, so that a late response cannot undo a newer one. */
  private revision = 0;
  private hasRefreshFailed = false;
  private hasCheckedLaunchUrl = false;

  constructor(private readonly context: WorkflowContext) {
    this.cache = new ConnectionCache(context);
  }

  startWorkflow(): Unsubscribe {
    const { appLifecycle, auth, connectivity, fitnessNetwork } = this.context.services;
    if (!auth || !fitnessNetwork) return () => undefined;

    const refreshConnectionIf = (condition: boolean): void => {
      if (condition) void this.refreshConnection();
    };
    void this.refreshConnection();
    return combineSubscriptions([
      this.cache.state.subscribe(() => this.publishState()),
      appLifecycle.addListener(refreshConnectionIf),
      connectivity.addListener(refreshConnectionIf),
      this.context.sessionStore.state.subscribe((state, previousState) =>
        refreshConnectionIf(!this.user && state.ownerUid !== previousState.ownerUid),
      ),
      auth.addUserListener((user) => {
        this.user = user;
        void this.refreshConnection();
      }),
    ]);
  }

  /** Never rejects: after a failure, the cached connection stays in use. */
  async refreshConnection(): Promise<void> {
    const revision = ++this.revision;
    this.hasRefreshFailed = false;
    this.publishState();
    try {
      await this.cache.selectAccount(this.getAccountUid());
      if (!this.user || revision !== this.revision) return;
      const { network, uid } = this.requireAccount();
      const connection = await network.getConnection();
      if (revision === this.revision) await this.applyConnection(uid, connection);
      await this.resumeAuthorization();
    } catch {
      if (revision === this.revision) this.hasRefreshFailed = true;
      this.publishState();
    }
  }

  /** Shows the network's consent page. Rejects when the server cannot be reached. */
  async connectNetwork(): Promise<ConnectResult> {
    const { authBrowser } = this.context.services;
    const { authorizationUrl } = await this.requireAccount().network.startAuthorization();
    const redirectUrl = await authBrowser.openAuthSession(authorizationUrl, REDIRECT_URI);
    return redirectUrl === null ? 'cancelled' : this.completeAuthorization(redirectUrl);
  }

  /** Rejects when the server cannot be reached. */
  async disconnectNetwork(): Promise<void> {
    const { network, uid } = this.requireAccount();
    await this.applyConnection(uid, await network.disconnectNetwork());
  }

  private async completeAuthorization(redirectUrl: string): Promise<ConnectResult> {
    const { network, uid } = this.requireAccount();
    const result = await network.completeAuthorization(redirectUrl);
    if ('failure' in result) return result.failure;
    await this.applyConnection(uid, result.connection);
    return 'connected';
  }

  /** Completes an authorisation that a previous process started, if its redirect launched this one. */
  private async resumeAuthorization(): Promise<void> {
    if (this.hasCheckedLaunchUrl) return;
    this.hasCheckedLaunchUrl = true;
    const launchUrl = await this.context.services.authBrowser.getLaunchUrl();
    if (launchUrl && isAuthorizationRedirect(launchUrl))
      await this.completeAuthorization(launchUrl);
  }

  private async applyConnection(uid: string, connection: Connection): Promise<void> {
    if (uid !== this.user?.uid) return;
    this.revision += 1;
    await this.cache.saveConnection({ ...connection, uid });
  }

  private requireAccount(): { network: FitnessNetwork; uid: string } {
    const network = this.context.services.fitnessNetwork;
    if (!network || !this.user) throw new Error('The fitness network requires a signed-in user');
    return { network, uid: this.user.uid };
  }

  /** While signed out, new sessions still belong to the last account and can be queued for it. */
  private getAccountUid(): string | null {
    return this.user?.uid ?? this.context.sessionStore.state.getState().ownerUid;
  }

  private getStatus(connection: Connection | null): ConnectionStatus {
    if (this.user === null) return 'signedOut';
    if (connection) return connection.status;
    return this.hasRefreshFailed ? 'unreachable' : 'checking';
  }

  private publishState(): void {
    const cachedConnection = this.cache.state.getState();
    const connection = cachedConnection?.uid === this.getAccountUid() ? cachedConnection : null;
    const status = this.getStatus(connection);
    this.state.setState({
      status,
      networkName: connection?.networkName ?? null,
      connectedUid: this.user && status === 'connected' ? this.user.uid : null,
    });
  }
}
