/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Frees the copy. The user's own file stays. */
  deleteCopy: () => void;
}

export interface FilePicker {
  /** Opens the system picker for several files. Returns no files when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
}
