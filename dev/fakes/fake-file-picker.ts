import type { FilePicker } from '@/services/file-picker/file-picker';

export interface FakeFilePicker extends FilePicker {}

export function createFakeFilePicker(): FakeFilePicker {
  return {};
}
