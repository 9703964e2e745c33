import { REDIRECT_URI } from '@/domain/fitness-network/connection';
import { TEST_LOGIN } from '@dev/sample-data/test-login';
import {
  runBackgroundWork,
  saveRecordedSession,
  SECOND_USER,
  startConnectedRuntime,
  startSignedInRuntime,
  switchUser,
} from '@tests/support/connections';
import { createTestServices, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

const DISCONNECTED_SETTINGS = { networkConnected: false, autoUpload: false };

function getStatus(runtime) {
  return runtime.networkConnection.state.getState().status;
}

describe('connecting', () => {
  it('sets networkConnected and leaves autoUpload off', async () => {
    const runtime = await startSignedInRuntime();

    await runtime.networkConnection.connectNetwork();

    expect(runtime.settingsStore.getSettings()).toMatchObject({
      networkConnected: true,
      autoUpload: false,
    });
  });

  it.each([
    ['close', 'cancelled'],
    ['decline', 'declined'],
    ['withholdScope', 'missingScope'],
    ['wrongState', 'invalid'],
  ])('with consent response %s returns %s', async (consentResponse, expectedResult) => {
    const runtime = await startSignedInRuntime();
    runtime.services.authBrowser.consentResponse.setState(consentResponse);

    expect(await runtime.networkConnection.connectNetwork()).toBe(expectedResult);
    expect(getStatus(runtime)).toBe('disconnected');
  });

  it('completes when the redirect launches a new process', async () => {
    const services = createTestServices();
    const { authorizationUrl } = await services.fitnessNetwork.startAuthorization();
    services.authBrowser.launchUrl = await services.authBrowser.openAuthSession(
      authorizationUrl,
      REDIRECT_URI,
    );

    expect(getStatus(await startSignedInRuntime(services))).toBe('connected');
  });

  it('is not undone by the late response to an earlier status request', async () => {
    const runtime = await startSignedInRuntime();
    const lateResponse = new Promise((resolve) =>
      setTimeout(resolve, 1000, { status: 'disconnected', networkName: 'Paddle Club' }),
    );
    jest.spyOn(runtime.services.fitnessNetwork, 'getConnection').mockReturnValue(lateResponse);
    void runtime.networkConnection.refreshConnection();
    await runBackgroundWork();

    await runtime.networkConnection.connectNetwork();
    await runBackgroundWork(1000);

    expect(getStatus(runtime)).toBe('connected');
  });
});

describe('the connection status', () => {
  it('is notConfigured in a build without Firebase', async () => {
    const runtime = await startTestRuntime(
      createTestServices({ auth: null, fitnessNetwork: null }),
    );

    expect(getStatus(runtime)).toBe('notConfigured');
  });

  it('is unreachable when the first request fails', async () => {
    const services = createTestServices();
    services.connectivity.setOnline(false);

    expect(getStatus(await startSignedInRuntime(services))).toBe('unreachable');
  });

  it('stays connected after an offline restart', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.connectivity.setOnline(false);

    const restartedRuntime = await restartRuntime(runtime);
    await runBackgroundWork();

    expect(getStatus(restartedRuntime)).toBe('connected');
  });

  it('is connected on a second phone of the account', async () => {
    const { fitnessNetwork } = (await startConnectedRuntime()).services;

    const secondPhone = await startSignedInRuntime(createTestServices({ fitnessNetwork }));

    expect(getStatus(secondPhone)).toBe('connected');
  });

  it('follows a disconnection on another phone when the app returns to the foreground', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.appLifecycle.setForeground(false);
    runtime.services.fitnessNetwork.setStatus('disconnected');

    runtime.services.appLifecycle.setForeground(true);
    await runBackgroundWork();

    expect(runtime.settingsStore.getSettings()).toMatchObject(DISCONNECTED_SETTINGS);
  });
});

describe('a second account on the phone', () => {
  it('does not inherit the connection, even offline', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.connectivity.setOnline(false);

    await switchUser(runtime.services, SECOND_USER);

    expect(getStatus(runtime)).toBe('unreachable');
    expect(runtime.settingsStore.getSettings()).toMatchObject(DISCONNECTED_SETTINGS);
  });

  it('does not inherit autoUpload for a connection of its own', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.fitnessNetwork.state.setState({
      statusByUid: { [SECOND_USER.uid]: 'connected' },
    });

    await switchUser(runtime.services, SECOND_USER);

    expect(runtime.settingsStore.getSettings()).toMatchObject({
      networkConnected: true,
      autoUpload: false,
    });
  });
});

describe('a queued upload', () => {
  async function queueUpload(runtime) {
    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'rateLimit' });
    await runtime.networkConnection.connectNetwork();
    await runtime.settingsStore.updateSetting('autoUpload', true);
    return saveRecordedSession(runtime);
  }

  it('is cancelled by disconnecting', async () => {
    const runtime = await startSignedInRuntime();
    const sessionId = await queueUpload(runtime);

    await runtime.networkConnection.disconnectNetwork();

    expect(runtime.sessionStore.findSession(sessionId).uploadState).toBe('none');
    expect(runtime.settingsStore.getSettings()).toMatchObject(DISCONNECTED_SETTINGS);
  });

  it('is cancelled by deleting the account', async () => {
    const runtime = await startSignedInRuntime();
    await runtime.account.signIn(TEST_LOGIN);
    const sessionId = await queueUpload(runtime);

    await runtime.account.deleteAccount(TEST_LOGIN.password);
    await runBackgroundWork();

    expect(runtime.sessionStore.findSession(sessionId).uploadState).toBe('none');
    expect(runtime.settingsStore.getSettings()).toMatchObject(DISCONNECTED_SETTINGS);
  });
});
