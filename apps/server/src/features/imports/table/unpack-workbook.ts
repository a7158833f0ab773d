import { Unzip, UnzipInflate } from 'fflate';
import { refuseFile } from '../import-problems.ts';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
// Deflate expands at most about 1,000 times, so one chunk exceeds the limit by at most 8 MB.
const CHUNK_BYTES = 8 * 1024;

/** Returns the archive's files by path. It counts the bytes as they are inflated, because declared sizes can be false. */
export function unpackWorkbook(content: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let unpackedBytes = 0;

  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) files.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(content.subarray(offset, endOffset), endOffset >= content.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) refuseFile('workbook_too_large');
  }
  return files;
}
