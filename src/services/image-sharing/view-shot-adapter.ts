import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharing } from './image-sharing';

export const viewShotImageSharing: ImageSharing = {
  async shareView(view, baseName) {
    // The receiving app can read the file after shareAsync resolves, so it is not released here.
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile', fileName: baseName });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
