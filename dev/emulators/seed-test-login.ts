import { TEST_LOGIN, TEST_USER } from '../sample-data/test-login';
import { EMULATOR_OPTIONS, EMULATORS } from './emulator-connection';

const ACCOUNTS_URL = `http://127.0.0.1:${EMULATORS.auth.port}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_OPTIONS.projectId}/accounts`;
const ALREADY_EXISTS_ERROR = /DUPLICATE_LOCAL_ID|EMAIL_EXISTS/;

/** Adds TEST_LOGIN to the Auth emulator, unless an earlier run has. */
export async function seedTestLogin(): Promise<void> {
  const response = await fetch(ACCOUNTS_URL, {
    method: 'POST',
    // `owner` is the emulator's documented administrator token.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...TEST_LOGIN, localId: TEST_USER.uid }),
  });
  const body = await response.text();
  if (response.ok || ALREADY_EXISTS_ERROR.test(body)) return;
  throw new Error(`Adding the test login failed with status ${response.status}: ${body}`);
}
