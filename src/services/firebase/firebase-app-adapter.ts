import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { z } from 'zod';

import type { FirebaseClient } from './firebase-client';

const optionsSchema = z.object({
  apiKey: z.string().trim().min(1),
  projectId: z.string().trim().min(1),
});

export function initializeFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), functions: getFunctions(app) };
}

/** Returns null when the build has no Firebase configuration. */
export function createFirebaseClient(): FirebaseClient | null {
  const { data: options } = optionsSchema.safeParse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return options ? initializeFirebaseClient(options) : null;
}
