import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { createTestSession } from '@tests/support/test-data';

import { createEmulatorClient, PROJECT_ID } from './emulator-client';
import {
  createConnectedPhone,
  createPhone,
  createSecondPhone,
  requestRedirectUrl,
} from './fitness-network-client';
import { FitnessNetworkServer } from './fitness-network-server';

const CONNECTED = { status: 'connected', networkName: 'Test network' };
const DISCONNECTED = { status: 'disconnected', networkName: 'Test network' };
const INVALID = { failure: 'invalid' };

let rulesEnvironment;
let server;

beforeAll(async () => {
  // It needs no cleanup: emulator-client.ts deletes every Firebase app.
  rulesEnvironment = await initializeTestEnvironment({ projectId: PROJECT_ID });
});

beforeEach(() => {
  server = new FitnessNetworkServer();
  return server.startServer();
});

afterEach(() => server.stopServer());

async function countDocuments(uid) {
  let documentCount;
  await rulesEnvironment.withSecurityRulesDisabled(async (context) => {
    const reference = context.firestore().doc(`fitnessConnections/${uid}`);
    const uploads = await reference.collection('uploads').get();
    documentCount = Number((await reference.get()).exists) + uploads.size;
  });
  return documentCount;
}

async function createPhoneWithUpload() {
  const phone = await createConnectedPhone();
  await phone.network.uploadSession(createTestSession());
  expect(await countDocuments(phone.uid)).toBe(2);
  return phone;
}

describe('connecting', () => {
  it('opens the consent page with a state and without the client secret', async () => {
    const { network } = await createPhone();

    const url = new URL((await network.startAuthorization()).authorizationUrl);

    expect(url.origin + url.pathname).toBe('http://127.0.0.1:5182/oauth/authorize');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      client_id: 'test-client',
      redirect_uri: 'wakeline://localhost/fitness-network-redirect',
      response_type: 'code',
      scope: 'activity:write',
      approval_prompt: 'force',
      state: expect.stringMatching(/^[\da-f-]{36}$/),
    });
  });

  it('connects every phone of the account', async () => {
    const secondPhone = await createSecondPhone(await createConnectedPhone());

    expect(await secondPhone.network.getConnection()).toEqual(CONNECTED);
  });

  it('connects no other account', async () => {
    await createConnectedPhone();

    expect(await (await createPhone()).network.getConnection()).toEqual(DISCONNECTED);
  });

  it.each([
    ['wrongState', 'invalid'],
    ['decline', 'declined'],
    ['withholdScope', 'missingScope'],
  ])('with consent response %s exchanges no code', async (consentResponse, failure) => {
    const { network } = await createPhone();
    const redirectUrl = await requestRedirectUrl(network, consentResponse);

    expect(await network.completeAuthorization(redirectUrl)).toEqual({ failure });
    expect(server.requests).toEqual([]);
  });

  it("refuses another account's redirect", async () => {
    const redirectUrl = await requestRedirectUrl((await createPhone()).network);
    const { network } = await createPhone();
    await network.startAuthorization();

    expect(await network.completeAuthorization(redirectUrl)).toEqual(INVALID);
  });

  it('accepts a redirect only once', async () => {
    const { network } = await createPhone();
    const redirectUrl = await requestRedirectUrl(network);

    expect(await network.completeAuthorization(redirectUrl)).toEqual({ connection: CONNECTED });
    expect(await network.completeAuthorization(redirectUrl)).toEqual(INVALID);
  });

  it('reports a code that the network refuses', async () => {
    const { network } = await createPhone();
    const redirectUrl = (await requestRedirectUrl(network)).replace('test-code', 'expired-code');

    expect(await network.completeAuthorization(redirectUrl)).toEqual(INVALID);
  });

  it('stays disconnected after a malformed token response', async () => {
    server.overrides.token = { status: 200, body: { access_token: null } };
    const { network } = await createPhone();

    const completion = network.completeAuthorization(await requestRedirectUrl(network));

    await expect(completion).rejects.toMatchObject({ code: 'unavailable' });
    expect(await network.getConnection()).toEqual(DISCONNECTED);
  });
});

describe('disconnecting', () => {
  it('revokes the tokens at the network', async () => {
    const { network } = await createConnectedPhone();

    expect(await network.disconnectNetwork()).toEqual(DISCONNECTED);
    expect(server.refreshToken).toBeNull();
  });

  it('leaves no document when the network is down', async () => {
    const { network, uid } = await createPhoneWithUpload();
    await server.stopServer();

    await network.disconnectNetwork();

    expect(await countDocuments(uid)).toBe(0);
  });

  it('is part of deleting the account', async () => {
    const phone = await createPhoneWithUpload();

    await createCloudServices(phone).auth.deleteAccount();

    expect(server.refreshToken).toBeNull();
    expect(await countDocuments(phone.uid)).toBe(0);
  });

  it('is not undone by a second phone of a deleted account', async () => {
    const phone = await createConnectedPhone();
    const { network } = await createSecondPhone(phone);
    await createCloudServices(phone).auth.deleteAccount();

    await expect(network.startAuthorization()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await countDocuments(phone.uid)).toBe(0);
  });
});

describe('access', () => {
  it.each([
    'getConnection',
    'startAuthorization',
    'completeAuthorization',
    'disconnectNetwork',
    'uploadSession',
    'getUploadStatus',
  ])('to %s requires a signed-in user', async (methodName) => {
    const { fitnessNetwork } = createCloudServices(createEmulatorClient());

    await expect(fitnessNetwork[methodName]()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
