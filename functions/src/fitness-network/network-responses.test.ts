import { parseTokenResponse, parseUploadResponse } from './network-responses';

function createResponse(status, body) {
  return { status, body: JSON.stringify(body) };
}

function createErrorBody(resource, field) {
  return { errors: [{ resource, field, code: 'invalid' }] };
}

describe('parseTokenResponse', () => {
  it('converts expires_at to milliseconds', () => {
    const response = createResponse(200, {
      access_token: 'a',
      refresh_token: 'r',
      expires_at: 1_800_000_000,
    });

    expect(parseTokenResponse(response)).toEqual({
      accessToken: 'a',
      refreshToken: 'r',
      expiryTime: 1_800_000_000_000,
    });
  });

  it.each([
    ['unauthorized', 400, createErrorBody('RequestToken', 'code')],
    ['unauthorized', 400, createErrorBody('RefreshToken', 'refresh_token')],
    ['unauthorized', 400, { error: 'invalid_grant' }],
    ['unavailable', 401, createErrorBody('Application', '')],
    ['unavailable', 401, { error: 'invalid_client' }],
    ['unavailable', 200, { access_token: null, refresh_token: null, expires_at: null }],
    ['rateLimited', 429, {}],
  ])('throws %s for status %i with %j', (kind, status, body) => {
    expect(() => parseTokenResponse(createResponse(status, body))).toThrow(
      expect.objectContaining({ kind }),
    );
  });

  it('keeps a token out of the error for a malformed response', () => {
    expect(() => parseTokenResponse(createResponse(200, { access_token: 'secret' }))).toThrow(
      /^A response with status 200 is malformed$/,
    );
  });
});

describe('parseUploadResponse', () => {
  it.each([
    [null, { activity_id: null, error: null }],
    ['15000000001', { activity_id: 15_000_000_001, error: null }],
    ['42', { activity_id: null, error: '2026.gpx duplicate of activity 42' }],
    [
      '42',
      {
        activity_id: null,
        error: "2026.gpx duplicate of <a href='/activities/42' target='_blank'>5 km</a>",
      },
    ],
  ])('returns activityId %s for %j', (activityId, body) => {
    expect(parseUploadResponse(createResponse(200, { id_str: '7', ...body }))).toEqual({
      uploadId: '7',
      activityId,
    });
  });

  it('accepts a duplicate that is reported at submission', () => {
    const response = createResponse(400, { id_str: '7', error: 'duplicate of activity 42' });

    expect(parseUploadResponse(response).activityId).toBe('42');
  });

  it.each([
    ['rejected', 200, { id_str: '7', error: 'Time information is missing from file' }],
    ['rejected', 404, {}],
    ['unauthorized', 401, createErrorBody('Athlete', 'access_token')],
    ['rateLimited', 429, {}],
    ['unavailable', 503, {}],
    ['unavailable', 201, { id_str: null }],
    ['unavailable', 201, { id_str: '../athlete' }],
  ])('throws %s for status %i with %j', (kind, status, body) => {
    expect(() => parseUploadResponse(createResponse(status, body))).toThrow(
      expect.objectContaining({ kind }),
    );
  });
});
