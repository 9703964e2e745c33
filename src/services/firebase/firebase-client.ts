import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. */
export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
}
