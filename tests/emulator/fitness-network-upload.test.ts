import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { isUploadQueued } from '@/domain/fitness-network/upload';
import { buildSession } from '@/domain/session/build-session';
import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { createSampleSessionInput } from '@dev/sample-data/sample-session';
import { createFlag, createTestSession, START_TIME } from '@tests/support/test-data';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';

import {
  createConnectedPhone,
  createPhone,
  createSecondPhone,
  pollUntilProcessed,
} from './fitness-network-client';
import { FitnessNetworkServer } from './fitness-network-server';

const UPLOADED = { status: 'uploaded', activityId: '9001' };
const PROCESSING = { status: 'processing' };
const FAILED = { status: 'failed' };
const QUARTER_HOUR_MS = 900_000;
// Built before any request: it blocks the event loop for longer than a keep-alive timeout.
const LONG_SESSION = buildSession(
  createSampleSessionInput({
    seed: 1,
    type: 'kayak',
    source: 'watch',
    routeKind: 'lake',
    startTime: START_TIME,
    durationSec: 48 * 3600,
  }),
);

let server;
let phone;
let network;
let request;

beforeEach(async () => {
  server = new FitnessNetworkServer();
  await server.startServer();
  phone = await createConnectedPhone();
  network = phone.network;
  request = createTestSession({
    notes: 'Sore shoulder',
    flags: [createFlag(40, 100, 'Heron & <gull>')],
  });
});

afterEach(() => server.stopServer());

async function uploadAndPoll() {
  await network.uploadSession(request);
  return pollUntilProcessed(network, request.session.id);
}

function countRefreshes() {
  return server.listFields('token').filter((fields) => fields.grant_type === 'refresh_token')
    .length;
}

describe('the upload request', () => {
  it.each([
    ['kayak', 'Kayaking', 'Morning kayak'],
    ['crew', 'Rowing', 'Morning row'],
    ['sup', 'StandUpPaddling', 'Morning SUP'],
  ])('describes a %s session', async (type, sportType, name) => {
    const { session, chunks } = createTestSession({ type });

    await network.uploadSession({ session, chunks });

    expect(server.listFields('upload')).toMatchObject([
      { data_type: 'gpx', sport_type: sportType, name, external_id: session.id },
    ]);
  });

  it('carries every point and flag, and no notes', async () => {
    await network.uploadSession(request);

    const gpx = await server.listFields('upload')[0].file.text();
    expect(gpx.match(/<trkpt /g)).toHaveLength(401);
    expect(gpx).toContain('<name>Heron &amp; &lt;gull&gt;</name>');
    expect(gpx).not.toContain('Sore shoulder');
  });

  it('carries every point of a 48-hour watch session, compressed', async () => {
    const { session, chunks } = LONG_SESSION;

    await network.uploadSession({ session, chunks });

    const [{ data_type, file }] = server.listFields('upload');
    const gpx = gunzipSync(Buffer.from(await file.arrayBuffer())).toString();
    expect(data_type).toBe('gpx.gz');
    expect(session.pointCount).toBeGreaterThan(170_000);
    expect(gpx.match(/<trkpt /g).length).toBe(session.pointCount);
  });

  it.each([
    ['an undecodable chunk', ['{']],
    ['no points', []],
    ['too many chunks', Array(121).fill('')],
  ])('is refused with %s', async (_description, chunks) => {
    await expect(network.uploadSession({ ...request, chunks })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('is not sent for an account without a connection', async () => {
    const otherPhone = await createPhone();

    expect(await otherPhone.network.uploadSession(request)).toEqual({ status: 'notConnected' });
  });
});

describe('processing', () => {
  it('ends with the activity id', async () => {
    expect(await uploadAndPoll()).toEqual(UPLOADED);
  });

  it('is reported for as long as the network takes', async () => {
    server.processingResult = {};
    await network.uploadSession(request);
    await sleep(1100);

    expect(await network.getUploadStatus(request.session.id)).toEqual(PROCESSING);
    expect(server.listFields('poll')).toHaveLength(1);
  });

  it('is polled at most once a second', async () => {
    server.processingResult = {};
    const startTime = Date.now();
    await network.uploadSession(request);

    for (let callCount = 0; callCount < 10; callCount++)
      await network.getUploadStatus(request.session.id);

    expect(server.listFields('poll').length).toBeLessThanOrEqual((Date.now() - startTime) / 1000);
  });

  it.each([
    'kayak-2026-06-13.gpx duplicate of activity 4242',
    "kayak-2026-06-13.gpx duplicate of <a href='/activities/4242' target='_blank'>Morning kayak</a>",
  ])('succeeds with the error "%s"', async (error) => {
    server.processingResult = { error };

    expect(await uploadAndPoll()).toEqual({ status: 'uploaded', activityId: '4242' });
  });

  it('fails with any other error, after which the file can be sent again', async () => {
    server.processingResult = { error: 'Improperly formatted data.' };

    expect(await uploadAndPoll()).toEqual(FAILED);
    expect(await network.getUploadStatus(request.session.id)).toEqual({ status: 'notStarted' });
  });
});

describe('a session is sent once', () => {
  it('when two phones upload it at the same time', async () => {
    const secondPhone = await createSecondPhone(phone);

    await Promise.all([network.uploadSession(request), secondPhone.network.uploadSession(request)]);

    expect(await pollUntilProcessed(secondPhone.network, request.session.id)).toEqual(UPLOADED);
    expect(server.listFields('upload')).toHaveLength(1);
  });

  it('when the phone repeats a completed upload', async () => {
    await uploadAndPoll();

    expect(await network.uploadSession(request)).toEqual(UPLOADED);
    expect(server.listFields('upload')).toHaveLength(1);
  });

  it('when a poll fails', async () => {
    server.overrides.poll = { status: 503 };
    expect(await uploadAndPoll()).toEqual(FAILED);
    server.overrides = {};

    expect(await uploadAndPoll()).toEqual(UPLOADED);
    expect(server.listFields('upload')).toHaveLength(1);
  });
});

describe('a fault of the network', () => {
  it.each([
    ['status 500', { status: 500 }],
    ['a body that is not JSON', { status: 201, body: '<html>' }],
    ['a null upload id', { status: 201, body: { id_str: null, error: null, activity_id: null } }],
    ['no response before the timeout', 'noResponse'],
  ])('fails the attempt: %s', async (_description, response) => {
    server.overrides.upload = response;

    expect(await network.uploadSession(request)).toEqual(FAILED);
    expect(await network.getUploadStatus(request.session.id)).toEqual({ status: 'notStarted' });
  });

  it('with status 429 lasts until the next quarter hour', async () => {
    server.overrides.upload = { status: 429 };
    const startTime = Date.now();

    const { status, retryAfterMs } = await network.uploadSession(request);

    const endTime = Date.now();
    expect(status).toBe('rateLimited');
    expect(retryAfterMs).toBeLessThanOrEqual(QUARTER_HOUR_MS);
    expect((endTime + retryAfterMs) % QUARTER_HOUR_MS).toBeLessThanOrEqual(endTime - startTime);
  });
});

describe('tokens', () => {
  it('rotate after each 401', async () => {
    server.accessToken = null;
    await network.uploadSession(request);
    server.accessToken = null;

    expect(await pollUntilProcessed(network, request.session.id)).toEqual(UPLOADED);
    expect(countRefreshes()).toBe(2);
  });

  it('are refreshed before the request when they are about to expire', async () => {
    server.tokenLifetimeSec = 60;
    const expiringPhone = await createConnectedPhone();
    server.requests = [];

    await expiringPhone.network.uploadSession(request);

    expect(server.requests.map(({ route }) => route)).toEqual(['token', 'upload']);
  });

  it('are refreshed once for concurrent uploads', async () => {
    server.accessToken = null;
    server.tokenDelayMs = 5000;

    const results = await Promise.all([request, createTestSession()].map(network.uploadSession));

    expect(results).toEqual([PROCESSING, PROCESSING]);
    expect(countRefreshes()).toBe(1);
  });

  it('are kept when the token endpoint is down', async () => {
    server.accessToken = null;
    server.overrides.token = { status: 503 };
    expect(await network.uploadSession(request)).toEqual(FAILED);
    server.overrides = {};

    expect(await uploadAndPoll()).toEqual(UPLOADED);
  });

  it('that the user revoked at the network make the connection revoked', async () => {
    server.revokeTokens();

    expect(await network.uploadSession(request)).toEqual({ status: 'notConnected' });
    expect(await network.getConnection()).toMatchObject({ status: 'revoked' });
  });

  it('that are refused after a refresh make the connection revoked', async () => {
    server.overrides.upload = { status: 401 };

    expect(await network.uploadSession(request)).toEqual({ status: 'notConnected' });
    expect(await network.getConnection()).toMatchObject({ status: 'revoked' });
  });
});

describe('UploadQueue on the production adapter', () => {
  it('learns of the connection, uploads, and stores the activity id', async () => {
    const { auth, fitnessNetwork } = createCloudServices(phone);
    const services = createTestServices({ auth, fitnessNetwork, cloudSync: null });
    const { sessionStore, uploadQueue } = await startTestRuntime(services);
    const sessionId = request.session.id;
    await sessionStore.addSession(request);

    await uploadQueue.enqueueSession(sessionId);
    while (isUploadQueued(sessionStore.findSession(sessionId))) await sleep(200);

    expect(sessionStore.findSession(sessionId).remoteActivityId).toBe('9001');
  });
});
