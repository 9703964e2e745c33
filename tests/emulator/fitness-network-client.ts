import { setTimeout as sleep } from 'node:timers/promises';

import { signInWithEmailAndPassword } from 'firebase/auth';

import { REDIRECT_URI } from '@/domain/fitness-network/connection';
import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { createFakeAuthBrowser } from '@dev/fakes/fake-auth-browser';

import { createEmulatorClient, createSignedInClient } from './emulator-client';

/** Returns a client of a new account, with the production adapter as `network`. */
export async function createPhone() {
  const client = await createSignedInClient();
  return { ...client, network: createCloudServices(client).fitnessNetwork };
}

export async function createSecondPhone({ email, password }) {
  const client = createEmulatorClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return { ...client, network: createCloudServices(client).fitnessNetwork };
}

/** Starts an authorisation and returns the URL that the consent page redirects to. */
export async function requestRedirectUrl(network, consentResponse = 'approve') {
  const { authorizationUrl } = await network.startAuthorization();
  const browser = createFakeAuthBrowser();
  browser.consentResponse.setState(consentResponse);
  return browser.openAuthSession(authorizationUrl, REDIRECT_URI);
}

export async function createConnectedPhone() {
  const phone = await createPhone();
  await phone.network.completeAuthorization(await requestRedirectUrl(phone.network));
  return phone;
}

export async function pollUntilProcessed(network, sessionId) {
  const result = await network.getUploadStatus(sessionId);
  if (result.status !== 'processing') return result;
  await sleep(300);
  return pollUntilProcessed(network, sessionId);
}
