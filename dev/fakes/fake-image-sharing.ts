import type { ImageSharing } from '@/services/image-sharing/image-sharing';

export interface FakeImageSharing extends ImageSharing {
  /** The `baseName` of each image that was offered in the share sheet, oldest first. */
  sharedNames: string[];
  /** While true, every capture rejects. */
  isFailing: boolean;
}

export function createFakeImageSharing(): FakeImageSharing {
  const fake: FakeImageSharing = {
    sharedNames: [],
    isFailing: false,
    shareView(_view, baseName) {
      if (fake.isFailing) return Promise.reject(new Error(`Failed to capture ${baseName}`));
      fake.sharedNames.push(baseName);
      return Promise.resolve();
    },
  };
  return fake;
}
