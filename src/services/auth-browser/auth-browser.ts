/** Shows an OAuth consent page in the system browser. */
export interface AuthBrowser {
  /** Returns the URL that the page redirected to, or null when the user closed the browser. */
  openAuthSession: (authorizationUrl: string, redirectUri: string) => Promise<string | null>;
  /** Returns the URL that launched the app. Android may end the app while the browser is open. */
  getLaunchUrl: () => Promise<string | null>;
}
