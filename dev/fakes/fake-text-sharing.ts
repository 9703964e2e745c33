import type { TextSharing } from '@/services/text-sharing/text-sharing';

export interface FakeTextSharing extends TextSharing {}

export function createFakeTextSharing(): FakeTextSharing {
  return {};
}
