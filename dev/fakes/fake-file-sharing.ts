import type { FileSharing, FileType } from '@/services/file-sharing/file-sharing';

interface SharedFile {
  fileName: string;
  fileType: FileType;
  parts: (string | Uint8Array)[];
}

export interface FakeFileSharing extends FileSharing {
  /** The files that were offered in the share sheet, oldest first. */
  sharedFiles: SharedFile[];
  /** While true, every write throws. */
  isFull: boolean;
}

export function createFakeFileSharing(): FakeFileSharing {
  const fake: FakeFileSharing = {
    sharedFiles: [],
    isFull: false,
    createFile(fileName, fileType) {
      const parts: SharedFile['parts'] = [];
      return {
        appendContent(content) {
          if (fake.isFull) throw new Error(`No space left to write ${fileName}`);
          parts.push(content);
        },
        openShareSheet() {
          fake.sharedFiles.push({ fileName, fileType, parts });
          return Promise.resolve();
        },
        deleteFile: () => parts.splice(0),
      };
    },
  };
  return fake;
}
