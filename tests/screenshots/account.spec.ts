import { TEST_LOGIN } from '@dev/sample-data/test-login';
import { test } from '@tests/support/browser-app';

function runControl(page, name, argument) {
  return page.evaluate(
    ([controlName, value]) => wakelineDev[controlName](wakelineDev.runtime, value),
    [name, argument],
  );
}

function setAccountSimulation(page, state) {
  return page.evaluate((value) => wakelineDev.setAccountSimulation(value), state);
}

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Captures History, Settings and Account, starting from History. */
async function captureSyncStatus(app, name, badgeLabel) {
  await app.expectText(badgeLabel);
  await app.captureScreen(`sync-${name}-history`);
  await app.openTab('Settings');
  await app.captureScreen(`sync-${name}-settings`);
  await app.openTab('History');
  await app.pressButton(badgeLabel);
  await app.captureScreen(`sync-${name}-account`);
}

async function openSyncedHistory(app) {
  await app.openRoute('/');
  await app.loadSampleHistory(12);
  await runControl(app.page, 'signInTestUser');
  await app.expectText('Synced');
}

test('signed out', async ({ app }) => {
  await app.openRoute('/');
  await captureSyncStatus(app, 'signed-out', 'Sign in to sync');
});

test('sign-in errors', async ({ app, page }) => {
  await app.openRoute('/account');
  await fillField(page, 'Email', 'paddler@');
  await app.pressButton('Sign in');
  await app.expectText('Enter your password.');
  await app.captureScreen('sign-in-invalid');

  await setAccountSimulation(page, { authBehavior: 'noResponse' });
  await fillField(page, 'Email', TEST_LOGIN.email);
  await fillField(page, 'Password', TEST_LOGIN.password);
  await app.pressButton('Sign in');
  await app.captureScreen('sign-in-busy');
  await app.expectText('This is taking longer than usual. Check your connection and try again.');
  await app.captureScreen('sign-in-slow');
});

test('create an account with a long address', async ({ app, page }) => {
  await app.openRoute('/account');
  await app.pressButton('Create an account');
  await app.captureScreen('account-create');

  await fillField(page, 'Email', 'alexandra.featherstonehaugh@windermere-canoe-club.example.com');
  await fillField(page, 'Password', 'a long password');
  await app.pressButton('Create account');
  await app.expectText('Up to date');
  await app.captureScreen('account-new');
});

test('reset a password', async ({ app, page }) => {
  await app.openRoute('/account');
  await fillField(page, 'Email', TEST_LOGIN.email);
  await app.pressButton('Forgot password?');
  await app.captureScreen('account-reset');

  await app.pressButton('Send link');
  await app.expectText('Check your email');
  await app.captureScreen('account-reset-sent');
});

test('up to date, sign out and delete', async ({ app, page }) => {
  await openSyncedHistory(app);
  await captureSyncStatus(app, 'up-to-date', 'Synced');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await app.captureScreen('account-sign-out');
  await app.pressButton('Cancel');

  await page.getByRole('button', { name: /^Delete account/ }).click();
  await app.captureScreen('account-delete');
  await fillField(page, 'Password', TEST_LOGIN.password);
  await app.pressButton('Delete my account');
  await app.expectText('Account deleted. Your paddles are still on this phone.');
  await app.captureScreen('account-deleted');
});

test('restoring', async ({ app, page }) => {
  await app.openRoute('/');
  await runControl(page, 'addCloudSessions', 120);
  await page.evaluate(() => {
    // Only the first page arrives.
    const { cloudSync } = wakelineDev.fakes;
    cloudSync.beforeResponse = () => {
      cloudSync.beforeResponse = () => new Promise(() => undefined);
    };
  });
  await runControl(page, 'signInTestUser');
  await captureSyncStatus(app, 'restoring', 'Syncing 50 of 120');
});

test('offline', async ({ app, page }) => {
  await openSyncedHistory(app);
  await page.evaluate(() => wakelineDev.fakes.connectivity.setOnline(false));
  await app.loadSampleHistory(15);
  await captureSyncStatus(app, 'offline', 'Offline · 3 waiting');
});

test('failed', async ({ app, page }) => {
  await openSyncedHistory(app);
  await setAccountSimulation(page, { syncBehavior: 'internal' });
  await app.loadSampleHistory(13);
  await captureSyncStatus(app, 'failed', 'Sync failed');
});

test('one session refused', async ({ app, page }) => {
  await openSyncedHistory(app);
  await runControl(page, 'addDamagedSession');
  await captureSyncStatus(app, 'refused', '1 not synced');
});

test('sign-in needed', async ({ app, page }) => {
  await openSyncedHistory(app);
  await setAccountSimulation(page, { syncBehavior: 'unauthenticated' });
  await app.loadSampleHistory(13);
  await captureSyncStatus(app, 'expired', 'Sign in again');
});

test('a build without Firebase configuration', async ({ app, page }) => {
  await app.openRoute('/');
  await page.evaluate(() => wakelineDev.runtime.account.state.setState({ status: 'unavailable' }));
  await captureSyncStatus(app, 'unavailable', 'Sync unavailable');
});

test('conflict notice', async ({ app, page }) => {
  await openSyncedHistory(app);
  await runControl(page, 'createConflict');
  await page.getByRole('button', { name: /^Kayak, Fri 12 Jun/ }).click();
  await app.expectText('Edited on two phones');
  await app.captureScreen('sync-conflict');
});

test('dev panel controls', async ({ app, page }) => {
  await app.openRoute('/');
  await app.pressButton('Open dev panel');
  await app.captureScreen('dev-panel-account', page.getByText('Account and sync'));
});
