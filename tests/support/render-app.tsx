import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';

import { startTestRuntime } from './test-runtime';

/** Renders the real routes on `runtime`, or on a fresh install. It enables Jest's fake timers. */
export async function renderApp({ path = '/', runtime = undefined } = {}) {
  jest.useFakeTimers();
  const appRuntime = runtime ?? (await startTestRuntime());
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders runtime={appRuntime}>{children}</AppProviders>,
  });
  await advanceTimers(0);
  return appRuntime;
}

/** Runs due timers and pending promises. It does not move `services.clock`. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}
