import type { AuthBrowser } from './auth-browser';

export const expoAuthBrowser: AuthBrowser = {};
