import type { FilePicker, PickedFile } from '@/services/file-picker/file-picker';

export interface FakeFilePicker extends FilePicker {
  /** What the next call of `pickFiles` returns. An empty array is a cancelled picker. */
  nextFiles: PickedFile[];
}

export function createFakePickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
    deleteCopy: () => undefined,
  };
}

export function createFakeFilePicker(): FakeFilePicker {
  const fake: FakeFilePicker = {
    nextFiles: [],
    pickFiles: () => Promise.resolve(fake.nextFiles.splice(0)),
  };
  return fake;
}
