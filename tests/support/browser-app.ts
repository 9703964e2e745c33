import { test as baseTest, expect } from '@playwright/test';

/** Saturday 13 June 2026, 12:40 in the browser's time zone. */
export const START_TIME = Date.UTC(2026, 5, 13, 11, 40);

/** The last device is the default, so that a test continues in it after a capture. */
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const HIDE_DEV_OVERLAYS_STYLE =
  '[aria-label="Open dev panel"], .__expo_fast_refresh { display: none !important }';
/** Warnings of react-native-web that a phone does not log. */
const BROWSER_ONLY_WARNINGS =
  /`useNativeDriver` is not supported|props\.pointerEvents is deprecated/;
const LAYOUT_DELAY_MS = 100;
const LAYOUT_PASS_COUNT = 3;

/** Drives the dev entry point in the browser. */
class BrowserApp {
  constructor(page) {
    this.page = page;
  }

  /** `simulation` sets the GPS simulator's state on a fresh install. */
  async openRoute(path = '/', simulation = { access: 'granted' }) {
    await this.page.addInitScript(
      ([state, startTime]) => {
        const value = JSON.stringify({
          version: 0,
          state: { clockOffsetMs: startTime - Date.now(), ...state },
        });
        if (!localStorage.getItem('dev/simulation')) localStorage.setItem('dev/simulation', value);
      },
      [simulation, START_TIME],
    );
    await this.page.goto(path);
    await this.page.waitForFunction(
      () => globalThis.wakelineDev?.runtime.loadStatus.getState() === 'ready',
    );
  }

  pressButton(name) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  expectText(text) {
    return expect(
      this.page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
  }

  setSimulation(state) {
    return this.page.evaluate((value) => void wakelineDev.setSimulation(value), state);
  }

  advanceSimulation(durationSec) {
    return this.page.evaluate((value) => wakelineDev.advanceSimulation(value), durationSec);
  }

  loadSampleHistory(sessionCount) {
    return this.page.evaluate(
      (count) => wakelineDev.loadSampleHistory(wakelineDev.runtime, count),
      sessionCount,
    );
  }

  /** Stores a session built from SampleSessionOptions and returns its id. */
  addSampleSession(options = {}, overrides = {}) {
    const defaults = {
      seed: 1,
      type: 'kayak',
      source: 'phone',
      routeKind: 'lake',
      durationSec: 3600,
      startTime: START_TIME - 5 * 3_600_000,
    };
    return this.page.evaluate(
      (values) => wakelineDev.addSampleSession(wakelineDev.runtime, ...values),
      [{ ...defaults, ...options }, overrides],
    );
  }

  /** Changes settings in memory only, which also works while storage is full. */
  applySettings(settings) {
    return this.page.evaluate((values) => {
      const { settingsStore } = wakelineDev.runtime;
      settingsStore.state.setState({ settings: { ...settingsStore.getSettings(), ...values } });
    }, settings);
  }

  /** A resize causes a render, then layout events, then another render. */
  async waitForLayout() {
    for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex++) {
      await this.page.waitForTimeout(LAYOUT_DELAY_MS);
      await this.page.evaluate(
        () =>
          new Promise((resolve) =>
            requestAnimationFrame(() => requestIdleCallback(() => resolve(), { timeout: 1000 })),
          ),
      );
    }
  }

  /** Writes `screenshots/<name>.<width>.<theme>.png`. `scrollTarget` is scrolled to the top first. */
  async captureScreen(name, scrollTarget) {
    this.devTools ??= await this.page.context().newCDPSession(this.page);
    for (const { insets, ...size } of DEVICES) {
      await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await this.page.setViewportSize(size);
      for (const appearance of ['light', 'dark']) {
        await this.applySettings({ appearance });
        await this.waitForLayout();
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'start' }));
        const path = `screenshots/${name}.${size.width}.${appearance}.png`;
        await this.page.screenshot({ path, style: HIDE_DEV_OVERLAYS_STYLE });
      }
    }
  }
}

/** A test that uses `app` also fails when the page logs a warning or an error. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const app = new BrowserApp(page);
    app.loggedProblems = [];
    page.on('pageerror', (error) => app.loggedProblems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !BROWSER_ONLY_WARNINGS.test(message.text()))
        app.loggedProblems.push(message.text());
    });
    await provideFixture(app);
    expect(app.loggedProblems).toEqual([]);
  },
});

export { expect };
