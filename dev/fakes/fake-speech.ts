import type { Speech } from '@/services/speech/speech';

export interface FakeSpeech extends Speech {}

export function createFakeSpeech(): FakeSpeech {
  return {};
}
