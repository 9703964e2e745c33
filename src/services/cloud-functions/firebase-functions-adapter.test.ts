import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { z } from 'zod';

import { createFirebaseFunctions } from './firebase-functions-adapter';

// The Functions emulator accepts any token, so these tests run the real SDK against a local server.

const replyWith = (status, body) => (response) =>
  response.writeHead(status, { Connection: 'close' }).end(JSON.stringify(body));
const replyWithResult = replyWith(200, { result: 'done' });
const replyWith401 = replyWith(401, { error: { status: 'UNAUTHENTICATED' } });
const dropConnection = (response) => response.destroy();
const withholdResponse = () => undefined;

let server;
let app;
let callReplies;
let refreshReply;
/** The Authorization header of each function call. */
let authorizations;

function selectReply({ url, headers }) {
  if (url.includes('accounts:signInWithPassword')) {
    return replyWith(200, { localId: 'uid', idToken: 'old', refreshToken: 'r', expiresIn: '3600' });
  }
  if (url.includes('accounts:lookup')) return replyWith(200, { users: [{ localId: 'uid' }] });
  if (url.includes('/v1/token')) return refreshReply;
  authorizations.push(headers.authorization);
  return callReplies.shift();
}

function callFunction(replies, timeoutMs) {
  callReplies = replies;
  const client = { auth: getAuth(app), functions: getFunctions(app) };
  return createFirebaseFunctions(client).callFunction('example', {}, z.string(), timeoutMs);
}

beforeEach(async () => {
  authorizations = [];
  refreshReply = replyWith(200, { access_token: 'new', refresh_token: 'r', expires_in: '3600' });
  server = createServer((request, response) => selectReply(request)(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  app = initializeApp({ projectId: 'demo-wakeline', apiKey: 'key' });
  connectAuthEmulator(getAuth(app), `http://127.0.0.1:${port}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), '127.0.0.1', port);
  await signInWithEmailAndPassword(getAuth(app), 'name@example.com', 'password');
});

afterEach(async () => {
  await deleteApp(app);
  server.close();
  server.closeAllConnections();
});

describe('after a 401', () => {
  it('refreshes the token and repeats the call', async () => {
    await expect(callFunction([replyWith401, replyWithResult])).resolves.toBe('done');

    expect(authorizations).toEqual(['Bearer old', 'Bearer new']);
  });

  it('rejects with unauthenticated when the new token is refused too', async () => {
    const call = callFunction([replyWith401, replyWith401, replyWithResult]);

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each(['TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND', 'INVALID_REFRESH_TOKEN'])(
    'rejects with unauthenticated when the refresh fails with %s',
    async (message) => {
      refreshReply = replyWith(400, { error: { message } });

      await expect(callFunction([replyWith401])).rejects.toMatchObject({ code: 'unauthenticated' });
    },
  );

  it('rejects with unreachable when the refresh gets no response', async () => {
    refreshReply = dropConnection;

    await expect(callFunction([replyWith401])).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('does not repeat the call when nobody is signed in', async () => {
    await getAuth(app).signOut();

    const call = callFunction([replyWith401, replyWithResult]);

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('error codes', () => {
  it.each([
    ['a dropped connection', 'unreachable', dropConnection],
    ['a captive portal’s page', 'unreachable', (response) => response.end('<html>')],
    ['a crash of the function', 'internal', replyWith(500, { error: { status: 'INTERNAL' } })],
    ['a result that fails validation', 'internal', replyWith(200, { result: 1 })],
  ])('reports %s as %s', async (_, code, reply) => {
    await expect(callFunction([reply])).rejects.toMatchObject({ code });
  });

  it('reports a timeout as unreachable', async () => {
    await expect(callFunction([withholdResponse], 50)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('passes on the code and message of an HttpsError', async () => {
    const error = { status: 'RESOURCE_EXHAUSTED', message: 'Over quota' };

    await expect(callFunction([replyWith(429, { error })])).rejects.toMatchObject({
      code: 'resource-exhausted',
      message: 'Over quota',
    });
  });
});
