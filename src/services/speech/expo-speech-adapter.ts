import type { Speech } from './speech';

export const expoSpeech: Speech = {};
