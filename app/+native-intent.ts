import { isAuthorizationRedirect } from '@/domain/fitness-network/connection';

/**
 * Android delivers the OAuth redirect as a deep link. NetworkConnection consumes it, so the router
 * stays on the current screen, or shows the result when the redirect launched the app.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isAuthorizationRedirect(path)) return path;
  return initial ? '/connections' : null;
}
