import type { ImageSharing } from '@/services/image-sharing/image-sharing';

export interface FakeImageSharing extends ImageSharing {}

export function createFakeImageSharing(): FakeImageSharing {
  return {};
}
