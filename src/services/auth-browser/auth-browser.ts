export interface AuthBrowser {}
