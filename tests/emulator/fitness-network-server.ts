import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** These match functions/.env.demo-wakeline and functions/.secret.local. */
const PORT = 5182;
const CLIENT_CREDENTIALS = 'test-client:test-client-secret';

function createErrorResponse(status, resource, field) {
  return { status, body: { errors: [{ resource, field, code: 'invalid' }] } };
}

async function readFormFields(request) {
  if (request.method !== 'POST') return {};
  const form = await new Response(await buffer(request), { headers: request.headers }).formData();
  return Object.fromEntries(form);
}

/** A local server that speaks the network's OAuth and upload protocol, for one athlete. */
export class FitnessNetworkServer {
  /** `{ route, fields }` of each request. A route is `token`, `revoke`, `upload` or `poll`. */
  requests = [];
  /** Replaces the response of a route with `{ status, body }`, or with none for 'noResponse'. */
  overrides = {};
  /** The fields of an upload that has been polled. */
  processingResult = { activity_id: 9001 };
  tokenLifetimeSec = 21_600;
  tokenDelayMs = 0;
  accessToken = null;
  refreshToken = null;

  async startServer() {
    this.httpServer = createServer((request, response) => this.handleRequest(request, response));
    await once(this.httpServer.listen(PORT, '127.0.0.1'), 'listening');
  }

  async stopServer() {
    this.httpServer.closeAllConnections();
    await new Promise((resolve) => this.httpServer.close(resolve));
  }

  listFields(route) {
    return this.requests.filter((request) => request.route === route).map(({ fields }) => fields);
  }

  async handleRequest(request, response) {
    const route = {
      'POST /oauth/token': 'token',
      'POST /oauth/revoke': 'revoke',
      'POST /api/v3/uploads': 'upload',
      'GET /api/v3/uploads/501': 'poll',
    }[`${request.method} ${request.url}`];
    const fields = await readFormFields(request);
    this.requests.push({ route, fields });
    const result =
      this.overrides[route] ??
      (await this.createResponse(route, fields, request.headers.authorization));
    if (result === 'noResponse') return;
    response.writeHead(result.status, { Connection: 'close' });
    response.end(typeof result.body === 'string' ? result.body : JSON.stringify(result.body));
  }

  createResponse(route, fields, authorization) {
    if (!route) return { status: 404 };
    if (route === 'token') return this.issueTokens(fields);
    if (route === 'revoke') return this.handleRevocation(fields, authorization);
    if (authorization !== `Bearer ${this.accessToken}`) {
      return createErrorResponse(401, 'Athlete', 'access_token');
    }
    const upload = { id: 501, id_str: '501', external_id: null, error: null, activity_id: null };
    return route === 'upload'
      ? { status: 201, body: upload }
      : { status: 200, body: { ...upload, ...this.processingResult } };
  }

  /** Each success invalidates both previous tokens at once. */
  async issueTokens(fields) {
    if (`${fields.client_id}:${fields.client_secret}` !== CLIENT_CREDENTIALS) {
      return createErrorResponse(401, 'Application', '');
    }
    if (fields.grant_type === 'authorization_code') {
      if (fields.code !== 'test-code') return createErrorResponse(400, 'RequestToken', 'code');
    } else if (fields.refresh_token !== this.refreshToken) {
      return createErrorResponse(400, 'RefreshToken', 'refresh_token');
    }
    this.accessToken = randomUUID();
    this.refreshToken = randomUUID();
    const body = {
      access_token: this.accessToken,
      refresh_token: this.refreshToken,
      expires_at: Math.floor(Date.now() / 1000) + this.tokenLifetimeSec,
    };
    await sleep(this.tokenDelayMs);
    return { status: 200, body };
  }

  handleRevocation({ token }, authorization) {
    if (authorization !== `Basic ${btoa(CLIENT_CREDENTIALS)}`) return { status: 401 };
    if ([this.accessToken, this.refreshToken].includes(token)) this.revokeTokens();
    return { status: 200 };
  }

  revokeTokens() {
    this.accessToken = null;
    this.refreshToken = null;
  }
}
