import type { TextSharing } from '@/services/text-sharing/text-sharing';

export interface FakeTextSharing extends TextSharing {
  sharedTexts: string[];
}

export function createFakeTextSharing(): FakeTextSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    shareText(text) {
      sharedTexts.push(text);
      return Promise.resolve();
    },
  };
}
