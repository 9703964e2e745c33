import { createFirebaseAuthService } from '../auth/firebase-auth-adapter';
import { createFirebaseFunctions } from '../cloud-functions/firebase-functions-adapter';
import { createCloudSync } from '../cloud-sync/cloud-sync-adapter';
import { createCloudFitnessNetwork } from '../fitness-network/cloud-fitness-network-adapter';
import type { CloudServices } from '../services';
import { createCloudWeatherSource } from '../weather/cloud-weather-adapter';
import type { FirebaseClient } from './firebase-client';

export function createCloudServices(client: FirebaseClient | null): CloudServices {
  if (!client) return { auth: null, cloudSync: null, fitnessNetwork: null, weather: null };
  const cloudFunctions = createFirebaseFunctions(client);
  return {
    auth: createFirebaseAuthService(client.auth, cloudFunctions),
    cloudSync: createCloudSync(cloudFunctions),
    fitnessNetwork: createCloudFitnessNetwork(cloudFunctions),
    weather: createCloudWeatherSource(cloudFunctions),
  };
}
