import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';

import type { Speech } from './speech';

async function speakOverOtherAudio(text: string): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
  try {
    await new Promise<void>((resolve, reject) => {
      speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject });
    });
  } finally {
    // iOS keeps other audio ducked until the session is deactivated.
    await setIsAudioActiveAsync(false);
  }
}

export const expoSpeech: Speech = {
  speakText(text) {
    // The audio session is unavailable during a phone call. That announcement is skipped.
    speakOverOtherAudio(text).catch(() => undefined);
  },
};
