import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './speech';

const LANGUAGE = 'en';

async function speakOverOtherAudio(text: string): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
  try {
    await new Promise<void>((resolve, reject) => {
      speak(text, { language: LANGUAGE, onDone: resolve, onStopped: resolve, onError: reject });
    });
  } finally {
    // iOS keeps other audio ducked until the session is deactivated.
    await setIsAudioActiveAsync(false);
  }
}

export const expoSpeech: Speech = {
  speakText(text) {
    if (Platform.OS === 'android') {
      // Android mixes speech with other audio itself. Setting the audio mode would reroute a call.
      speak(text, { language: LANGUAGE });
      return;
    }
    // The audio session is unavailable during a phone call. That announcement is skipped.
    speakOverOtherAudio(text).catch(() => undefined);
  },
};
