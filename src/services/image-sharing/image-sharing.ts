import type { View } from 'react-native';

export interface ImageSharing {
  /** Captures `view` as a PNG and opens the share sheet. `baseName` has no file extension. */
  shareView: (view: View, baseName: string) => Promise<void>;
}
