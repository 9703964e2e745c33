import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthBrowser } from '@/services/auth-browser/auth-browser';

export const CONSENT_RESPONSES = [
  'approve',
  'decline',
  'withholdScope',
  'wrongState',
  'close',
] as const;

type ConsentResponse = (typeof CONSENT_RESPONSES)[number];

const APPROVAL_PARAMETERS = { code: 'test-code', scope: 'read,activity:write' };
const REDIRECT_PARAMETERS: Record<Exclude<ConsentResponse, 'close'>, Record<string, string>> = {
  approve: APPROVAL_PARAMETERS,
  decline: { error: 'access_denied' },
  withholdScope: { ...APPROVAL_PARAMETERS, scope: 'read' },
  wrongState: { ...APPROVAL_PARAMETERS, state: 'wrong-state' },
};

export interface FakeAuthBrowser extends AuthBrowser {
  /** What happens on the consent page. */
  consentResponse: StoreApi<ConsentResponse>;
  launchUrl: string | null;
}

export function createFakeAuthBrowser(): FakeAuthBrowser {
  const browser: FakeAuthBrowser = {
    consentResponse: createStore<ConsentResponse>(() => 'approve'),
    launchUrl: null,
    getLaunchUrl: () => Promise.resolve(browser.launchUrl),
    openAuthSession(authorizationUrl, redirectUri) {
      const response = browser.consentResponse.getState();
      if (response === 'close') return Promise.resolve(null);
      const state = new URL(authorizationUrl).searchParams.get('state') ?? '';
      const query = new URLSearchParams({ state, ...REDIRECT_PARAMETERS[response] });
      return Promise.resolve(`${redirectUri}?${query.toString()}`);
    },
  };
  return browser;
}
