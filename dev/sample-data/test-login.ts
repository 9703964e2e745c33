/** The account that the fake auth service knows, and that `npm run dev` adds to the Auth emulator. */
export const TEST_LOGIN = { email: 'paddler@example.com', password: 'wakeline-dev' };

export const TEST_USER = { uid: 'test-paddler', email: TEST_LOGIN.email };
