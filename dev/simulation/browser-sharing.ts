import { captureRef } from 'react-native-view-shot';

import type { FileSharing } from '@/services/file-sharing/file-sharing';
import type { ImageSharing } from '@/services/image-sharing/image-sharing';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  createFile(fileName, { mimeType }) {
    const parts: BlobPart[] = [];
    return {
      appendContent: (content) => parts.push(content.slice()),
      openShareSheet() {
        const url = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        downloadUrl(url, fileName);
        URL.revokeObjectURL(url);
        return Promise.resolve();
      },
      deleteFile: () => parts.splice(0),
    };
  },
};

/** Downloads the image in place of the share sheet. */
export const browserImageSharing: ImageSharing = {
  async shareView(view, baseName) {
    downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), `${baseName}.png`);
  },
};
