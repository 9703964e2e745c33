import { getInitialURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './auth-browser';

export const expoAuthBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl, redirectUri) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
  getLaunchUrl: getInitialURL,
};
