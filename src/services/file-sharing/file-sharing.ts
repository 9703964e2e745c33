export interface FileType {
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

export const GPX_FILE_TYPE: FileType = {
  mimeType: 'application/gpx+xml',
  uti: 'com.topografix.gpx',
};
export const ZIP_FILE_TYPE: FileType = { mimeType: 'application/zip', uti: 'public.zip-archive' };

/** A temporary file that is written in parts, so that a large export needs little memory. */
export interface ShareableFile {
  /** Appends bytes, or text as UTF-8. Throws when the write fails. */
  appendContent: (content: string | Uint8Array) => void;
  openShareSheet: () => Promise<void>;
  deleteFile: () => void;
}

export interface FileSharing {
  /** Creates an empty file, replacing an earlier one with the same name. */
  createFile: (fileName: string, fileType: FileType) => ShareableFile;
}
