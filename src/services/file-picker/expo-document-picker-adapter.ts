import type { FilePicker } from './file-picker';

export const expoFilePicker: FilePicker = {};
