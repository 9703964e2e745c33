import { REDIRECT_URI, UPLOAD_SCOPE } from '@/domain/fitness-network/connection';

import type { NetworkConfig } from './network-config';
import {
  NetworkError,
  parseTokenResponse,
  parseUploadResponse,
  type NetworkResponse,
  type Tokens,
  type UploadProgress,
} from './network-responses';

export const REQUEST_TIMEOUT_MS = 15_000;

type TokenGrant =
  | { grant_type: 'authorization_code'; code: string }
  | { grant_type: 'refresh_token'; refresh_token: string };

async function sendRequest(url: string, options: RequestInit): Promise<NetworkResponse> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...options, signal, redirect: 'error' });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    throw new NetworkError('unavailable', `The request to ${url} failed: ${String(error)}`);
  }
}

export function buildAuthorizationUrl(config: NetworkConfig, state: string): string {
  const query = new URLSearchParams({
    client_id: config.clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: UPLOAD_SCOPE,
    // Shows the consent page again to a user who withheld the scope the last time.
    approval_prompt: 'force',
    state,
  });
  return `${config.oauthUrl}/authorize?${query.toString()}`;
}

export async function requestTokens(config: NetworkConfig, grant: TokenGrant): Promise<Tokens> {
  const credentials = { client_id: config.clientId, client_secret: config.clientSecret };
  const body = new URLSearchParams({ ...credentials, ...grant });
  return parseTokenResponse(
    await sendRequest(`${config.oauthUrl}/token`, { method: 'POST', body }),
  );
}

export async function revokeToken(config: NetworkConfig, token: string): Promise<void> {
  const credentials = Buffer.from(`${config.clientId}:${config.clientSecret}`).toString('base64');
  const { status } = await sendRequest(`${config.oauthUrl}/revoke`, {
    method: 'POST',
    headers: { Authorization: `Basic ${credentials}` },
    body: new URLSearchParams({ token }),
  });
  if (status >= 300) throw new NetworkError('unavailable', `Revocation returned status ${status}`);
}

export async function createUpload(
  config: NetworkConfig,
  accessToken: string,
  form: FormData,
): Promise<UploadProgress> {
  const options = {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}` },
    body: form,
  };
  return parseUploadResponse(await sendRequest(`${config.apiUrl}/uploads`, options));
}

export async function fetchUpload(
  config: NetworkConfig,
  accessToken: string,
  uploadId: string,
): Promise<UploadProgress> {
  const options = { headers: { Authorization: `Bearer ${accessToken}` } };
  return parseUploadResponse(await sendRequest(`${config.apiUrl}/uploads/${uploadId}`, options));
}
