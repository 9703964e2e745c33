import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createFirebaseClient } from './firebase-app-adapter';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage) => ({ storage }),
  initializeAuth: jest.fn(),
}));

function setConfiguration(apiKey, projectId) {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = apiKey;
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = projectId;
}

describe('createFirebaseClient', () => {
  it.each([
    ['', ''],
    ['key', ' '],
    ['', 'demo-wakeline'],
  ])('returns null for the API key "%s" and project id "%s"', (apiKey, projectId) => {
    setConfiguration(apiKey, projectId);

    expect(createFirebaseClient()).toBeNull();
  });

  it('persists the sign-in of the configured project in AsyncStorage', () => {
    setConfiguration('key', 'demo-wakeline');

    createFirebaseClient();

    expect(initializeAuth).toHaveBeenCalledWith(
      expect.objectContaining({ options: { apiKey: 'key', projectId: 'demo-wakeline' } }),
      { persistence: getReactNativePersistence(AsyncStorage) },
    );
  });
});
