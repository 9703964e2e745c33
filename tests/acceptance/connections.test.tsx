import { act, screen } from 'expo-router/testing-library';

import { startConnectedRuntime } from '@tests/support/connections';
import { advanceTimers, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { createFixes } from '@tests/support/test-data';
import { deliverFixes } from '@tests/support/test-runtime';

describe('acceptance check 9: upload failure', () => {
  async function saveWhileNetworkFails() {
    const runtime = await startConnectedRuntime({ autoUpload: false });
    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'fail' });
    await renderApp({ path: '/settings', runtime });
    await pressControl('switch', /^Upload automatically/);
    await pressControl('button', 'Record');
    await pressButton('Start');
    await act(() => deliverFixes(runtime.services, createFixes({ durationSec: 120 })));
    await pressButton('Finish');
    await pressButton('Finish and save');
    await advanceTimers(60_000);
    return runtime;
  }

  it('marks the session failed after three errors and shows Retry', async () => {
    const { services, sessionStore } = await saveWhileNetworkFails();

    expect(services.fitnessNetwork.uploadRequests).toHaveLength(3);
    expect(sessionStore.state.getState().sessions).toMatchObject([{ uploadState: 'failed' }]);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('uploads the session when Retry is tapped', async () => {
    const { services } = await saveWhileNetworkFails();
    services.fitnessNetwork.state.setState({ uploadBehavior: 'succeed' });

    await pressButton('Retry');

    expect(screen.getByText('Uploaded to Paddle Club')).toBeOnTheScreen();
  });
});
