import { confirmPasswordReset } from 'firebase/auth';
import { z } from 'zod';

import { createFirebaseFunctions } from '@/services/cloud-functions/firebase-functions-adapter';
import { addSession, listSessionIds, syncDevices } from '@tests/support/sync-devices';

import { deleteAccount } from '../../functions/src/account';
import { createCredentials, createEmulatorClient, PROJECT_ID } from './emulator-client';
import { startAnotherDevice, startDeviceWithNewAccount } from './emulator-devices';
import { findDocumentPaths, readDocumentTree, writeDocuments } from './server-documents';

let device;
let credentials;
let uid;

beforeEach(async () => {
  ({ device, credentials, uid } = await startDeviceWithNewAccount());
});

/** Returns the code in the reset e-mail, which the emulator keeps instead of sending. */
async function readResetCode(email) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.find((message) => message.email === email).oobCode;
}

describe('sign-in errors', () => {
  beforeEach(() => device.account.signOut());

  it.each([
    ['signIn', 'a wrong password', { password: 'wrong' }, 'invalidCredentials'],
    ['signIn', 'an unknown address', createCredentials(), 'invalidCredentials'],
    ['createAccount', 'an address in use', {}, 'emailInUse'],
    ['createAccount', 'an invalid address', { email: 'paddler' }, 'invalidEmail'],
    [
      'createAccount',
      'a short password',
      { ...createCredentials(), password: '123' },
      'weakPassword',
    ],
  ])('rejects %s with %s', async (methodName, _, overrides, code) => {
    const request = device.account[methodName]({ ...credentials, ...overrides });

    await expect(request).rejects.toMatchObject({ code });
  });
});

describe('password reset', () => {
  it('sends a link that sets a new password', async () => {
    await device.account.sendPasswordReset(credentials.email);
    const code = await readResetCode(credentials.email);
    await confirmPasswordReset(createEmulatorClient().auth, code, 'a new password');

    const otherDevice = await startAnotherDevice({ ...credentials, password: 'a new password' });

    expect(otherDevice.account.getSignedInUid()).toBe(uid);
  });

  it('does not reveal that an address has no account', async () => {
    await expect(
      device.account.sendPasswordReset(createCredentials().email),
    ).resolves.toBeUndefined();
  });
});

describe('account deletion', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await addSession(device);
    await device.sessionStore.deleteSession(await addSession(device));
    await syncDevices(device);
  });

  it('leaves no document that mentions the user, in any collection', async () => {
    await writeDocuments({
      [`fitnessConnections/${uid}`]: { state: 'pending' },
      [`fitnessConnections/${uid}/uploads/1`]: { uploadId: '1' },
    });
    expect(await findDocumentPaths(uid)).toHaveLength(6);

    await device.account.deleteAccount(credentials.password);

    expect(await findDocumentPaths(uid)).toEqual([]);
  });

  it('rejects a later sign-in', async () => {
    await device.account.deleteAccount(credentials.password);

    await expect(device.account.signIn(credentials)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });

  it('keeps the sessions for the next account on the device', async () => {
    const nextCredentials = createCredentials();
    await device.account.deleteAccount(credentials.password);

    await device.account.createAccount(nextCredentials);
    await syncDevices(device);

    expect(listSessionIds(await startAnotherDevice(nextCredentials))).toEqual([sessionId]);
  });

  it('refuses a later push from a device whose token is still valid', async () => {
    const otherDevice = await startAnotherDevice(credentials);
    await device.account.deleteAccount(credentials.password);

    await addSession(otherDevice);
    await syncDevices(otherDevice);

    expect(await readDocumentTree(`users/${uid}`)).toEqual({});
  });

  it('deletes nothing for a wrong password', async () => {
    await expect(device.account.deleteAccount('wrong')).rejects.toMatchObject({
      code: 'invalidCredentials',
    });

    expect(listSessionIds(await startAnotherDevice(credentials))).toEqual([sessionId]);
  });

  it('refuses a signed-out client', async () => {
    const { callFunction } = createFirebaseFunctions(createEmulatorClient());

    await expect(callFunction('deleteAccount', null, z.null())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses a sign-in that is older than 5 minutes', async () => {
    const request = { auth: { uid, token: { auth_time: Date.now() / 1000 - 301 } } };

    await expect(deleteAccount.run(request)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});
