import { group, max, range } from 'd3-array';

import { createSeededRandom } from '@dev/sample-data/seeded-random';
import {
  addSession,
  advanceClock,
  applySetOnceFields,
  createShortSession,
  editNotes,
  getRecord,
  listQueuedIds,
  readSyncedData,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';
import { restartRuntime } from '@tests/support/test-runtime';

const SEED_COUNT = 200;
const STEP_COUNT = 50;
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, -HOUR_MS, HOUR_MS, 1_000_000 * HOUR_MS];
/** The zeros cause ties on `updatedAt`. */
const STEP_DURATIONS_MS = [0, 0, 1, 60_000];
const NETWORK_BEHAVIORS = ['normal', 'normal', 'normal', 'unreachable', 'lostResponse'];
/** Any device can add any of these, as with imports of one file. */
const SESSIONS = [3, 4, 5].map((durationSec) => createShortSession({ durationSec }));

/** Three devices of one account that act at random. */
class Simulation {
  devices = [];
  /** The record after each change that a user made. */
  userVersions = [];

  constructor(seed) {
    this.generateRandom = createSeededRandom(seed);
  }

  pickItem(items) {
    return items[Math.floor(this.generateRandom() * items.length)];
  }

  async startDevices() {
    while (this.devices.length < 3) {
      const device = await startSignedInDevice(this.devices[0]);
      advanceClock(device, this.pickItem(CLOCK_SKEWS_MS));
      this.devices.push(device);
    }
  }

  async changeSession(device) {
    const encodedSession = this.pickItem(SESSIONS);
    const { id } = encodedSession.session;
    const record = getRecord(device, id);
    await (record ? this.modifyRecord(device, record) : addSession(device, encodedSession));
    this.userVersions.push(getRecord(device, id));
  }

  modifyRecord(device, { id, remoteActivityId }) {
    const text = String(this.generateRandom());
    return this.pickItem([
      () => editNotes(device, id, text),
      () => editNotes(device, id, text),
      () => device.sessionStore.editSession(id, () => ({ type: this.pickItem(['crew', 'sup']) })),
      () => device.sessionStore.deleteSession(id),
      () => applySetOnceFields(device, id, { healthSaved: true }),
      () => applySetOnceFields(device, id, { remoteActivityId: remoteActivityId ?? text }),
    ])();
  }

  /** Each request can be dropped or lose its response, and the user can act while it is in flight. */
  syncUnreliably(device) {
    const { cloudSync } = device.services;
    cloudSync.behavior = this.pickItem(NETWORK_BEHAVIORS);
    cloudSync.beforeResponse = async () => {
      cloudSync.behavior = this.pickItem(NETWORK_BEHAVIORS);
      if (this.generateRandom() < 0.25) await this.changeSession(device);
    };
    return syncDevices(device).finally(() => {
      cloudSync.behavior = 'normal';
      cloudSync.beforeResponse = undefined;
    });
  }

  async runStep() {
    const durationMs = this.pickItem(STEP_DURATIONS_MS);
    for (const device of this.devices) advanceClock(device, durationMs);
    const deviceIndex = this.pickItem([0, 1, 2]);
    const device = this.devices[deviceIndex];
    const choice = this.generateRandom();
    if (choice < 0.55) await this.changeSession(device);
    else if (choice < 0.9) await this.syncUnreliably(device);
    else if (choice < 0.97)
      await Promise.all(this.devices.map((each) => this.syncUnreliably(each)));
    else this.devices[deviceIndex] = await restartRuntime(device);
  }
}

/** Derives what must survive from the users' changes alone, without the merge code. */
function computeExpectedData(userVersions) {
  const expectedData = {};
  for (const [id, versions] of group(userVersions, (version) => version.id)) {
    const updatedAt = max(versions, (version) => version.updatedAt);
    const deleted = versions.some((version) => version.deleted && version.updatedAt === updatedAt);
    const healthSaved = versions.some((version) => version.healthSaved);
    const isUploaded = versions.some((version) => version.remoteActivityId !== null);
    const remoteActivityId = isUploaded ? expect.any(String) : null;
    expectedData[id] = {
      record: { updatedAt, deleted, healthSaved, remoteActivityId },
      chunks: deleted ? [] : SESSIONS.find(({ session }) => session.id === id).chunks,
    };
  }
  return expectedData;
}

beforeAll(() => jest.useFakeTimers());

describe('three devices with an unreliable network and skewed clocks', () => {
  it.each(range(SEED_COUNT))('converge on the latest versions with seed %i', async (seed) => {
    const simulation = new Simulation(seed);
    await simulation.startDevices();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await simulation.runStep();
    const { devices } = simulation;

    await syncDevices(...devices, ...devices);

    const [first, second, third] = await Promise.all(devices.map(readSyncedData));
    expect(first).toMatchObject(computeExpectedData(simulation.userVersions));
    expect(second).toEqual(first);
    expect(third).toEqual(first);
    expect(devices.flatMap(listQueuedIds)).toEqual([]);
  });
});
