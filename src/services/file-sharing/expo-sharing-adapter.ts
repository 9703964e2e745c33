import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './file-sharing';

export const expoFileSharing: FileSharing = {
  createFile(fileName, { mimeType, uti }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    return {
      appendContent: (content) => file.write(content, { append: true }),
      openShareSheet: () => shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: fileName }),
      deleteFile: () => file.delete(),
    };
  },
};
