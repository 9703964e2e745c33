import { z } from 'zod';

/** The network accepts the host `localhost` whatever callback domain the client has registered. */
export const REDIRECT_URI = 'wakeline://localhost/fitness-network-redirect';
export const UPLOAD_SCOPE = 'activity:write';

export const connectionSchema = z.object({
  /** `revoked`: the network refuses the stored tokens, so the user has to authorise again. */
  status: z.enum(['notConfigured', 'disconnected', 'connected', 'revoked']),
  /** Null when `status` is `notConfigured`. */
  networkName: z.string().nullable(),
});

export const authorizationStartSchema = z.object({ authorizationUrl: z.string() });

/** `invalid`: the `state` or the code is wrong, expired or already used. */
const authorizationFailureSchema = z.enum(['declined', 'missingScope', 'invalid']);

export const authorizationResultSchema = z.union([
  z.object({ connection: connectionSchema }),
  z.object({ failure: authorizationFailureSchema }),
]);

export type Connection = z.infer<typeof connectionSchema>;
export type AuthorizationFailure = z.infer<typeof authorizationFailureSchema>;
export type AuthorizationResult = z.infer<typeof authorizationResultSchema>;

export function isAuthorizationRedirect(url: string): boolean {
  return url.startsWith(REDIRECT_URI);
}

/** `expectedState` is null when no authorisation is in progress. */
export function parseAuthorizationRedirect(
  redirectUrl: string,
  expectedState: string | null,
): { code: string } | { failure: AuthorizationFailure } {
  if (expectedState === null || !isAuthorizationRedirect(redirectUrl))
    return { failure: 'invalid' };
  const parameters = new URL(redirectUrl).searchParams;
  if (parameters.get('state') !== expectedState) return { failure: 'invalid' };
  if (parameters.get('error') === 'access_denied') return { failure: 'declined' };

  const code = parameters.get('code');
  if (!code) return { failure: 'invalid' };
  // OAuth 2 lets a server omit `scope` when it grants exactly what was requested.
  const grantedScopes = (parameters.get('scope') ?? UPLOAD_SCOPE).split(/[, ]/);
  return grantedScopes.includes(UPLOAD_SCOPE) ? { code } : { failure: 'missingScope' };
}
