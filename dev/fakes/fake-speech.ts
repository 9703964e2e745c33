import type { Speech } from '@/services/speech/speech';

export interface FakeSpeech extends Speech {
  spokenTexts: string[];
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return { spokenTexts, speakText: (text) => spokenTexts.push(text) };
}
