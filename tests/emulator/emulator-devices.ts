import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { syncDevices } from '@tests/support/sync-devices';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';

import { createCredentials, createEmulatorClient } from './emulator-client';

/** Starts a signed-out runtime with its own storage and the production auth and sync adapters. */
export function startEmulatorDevice() {
  const { auth, cloudSync } = createCloudServices(createEmulatorClient());
  return startTestRuntime(createTestServices({ auth, cloudSync }));
}

export async function startDeviceWithNewAccount() {
  const credentials = createCredentials();
  const device = await startEmulatorDevice();
  await device.account.createAccount(credentials);
  await syncDevices(device);
  return { device, credentials, uid: device.account.getSignedInUid() };
}

/** Signs in to an existing account on a fresh install, and waits for the restore. */
export async function startAnotherDevice(credentials) {
  const device = await startEmulatorDevice();
  await device.account.signIn(credentials);
  await syncDevices(device);
  return device;
}
