import type { AuthBrowser } from '@/services/auth-browser/auth-browser';

export interface FakeAuthBrowser extends AuthBrowser {}

export function createFakeAuthBrowser(): FakeAuthBrowser {
  return {};
}
