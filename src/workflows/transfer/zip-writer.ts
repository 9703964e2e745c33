import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { ShareableFile } from '@/services/file-sharing/file-sharing';

import { yieldToEventLoop } from '../yield-to-event-loop';

/** The number of bytes that are compressed between two yields. */
const STEP_SIZE_BYTES = 64 * 1024;
/** GPX is so repetitive that higher levels cost much more time and save little space. */
const COMPRESSION_LEVEL = 1;

/** Streams a zip archive to `file`. Only the entry that is being added is in memory. */
export class ZipWriter {
  private readonly zip: Zip;
  private readonly entryCountsByName = new Map<string, number>();

  constructor(
    file: ShareableFile,
    private readonly modifiedTime: number,
  ) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      file.appendContent(bytes);
    });
  }

  /** A repeated `fileName` gets a suffix: `kayak.gpx`, `kayak-2.gpx`. */
  async addEntry(fileName: string, text: string, signal: AbortSignal): Promise<void> {
    const entry = new ZipDeflate(this.reserveEntryName(fileName), { level: COMPRESSION_LEVEL });
    entry.mtime = this.modifiedTime;
    this.zip.add(entry);
    const bytes = strToU8(text);
    for (let offset = 0; offset < bytes.length; offset += STEP_SIZE_BYTES) {
      await yieldToEventLoop(signal);
      const endOffset = offset + STEP_SIZE_BYTES;
      entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    }
  }

  finishArchive(): void {
    this.zip.end();
  }

  private reserveEntryName(fileName: string): string {
    const entryCount = (this.entryCountsByName.get(fileName) ?? 0) + 1;
    this.entryCountsByName.set(fileName, entryCount);
    return entryCount === 1 ? fileName : fileName.replace(/\.\w+$/, `-${entryCount}$&`);
  }
}
