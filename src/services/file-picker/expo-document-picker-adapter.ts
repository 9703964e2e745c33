import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from './file-picker';

function createPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name,
    sizeBytes: copy.size,
    readBytes: () => copy.bytes(),
    deleteCopy() {
      if (copy.exists) copy.delete();
    },
  };
}

export const expoFilePicker: FilePicker = {
  async pickFiles() {
    // Neither platform has a built-in type for GPX, so a type filter would disable those files.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return assets?.map(createPickedFile) ?? [];
  },
};
