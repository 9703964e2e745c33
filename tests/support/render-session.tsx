import { renderApp } from './render-app';
import { createTestSession } from './test-data';
import { startTestRuntime } from './test-runtime';

/** Stores a session built from `inputOverrides` and renders its Session Detail. */
export async function renderSessionDetail(inputOverrides = {}) {
  const runtime = await startTestRuntime();
  const encodedSession = createTestSession(inputOverrides);
  const sessionId = encodedSession.session.id;
  await runtime.sessionStore.addSession(encodedSession);
  await renderApp({ path: `/session/${sessionId}`, runtime });
  return { ...runtime, sessionId, getSession: () => runtime.sessionStore.findSession(sessionId) };
}
