const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const FILL_BYTES = 0xffff;
// Baseline, extended sequential and progressive frames.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
// Marker (2), length (2), precision (1), height (2) and width (2).
const FRAME_HEADER_BYTES = 9;

interface Dimensions {
  width: number;
  height: number;
}

/** Returns the dimensions of a complete JPEG without decoding it, or undefined for any other content. */
export function readJpegDimensions(content: Buffer): Dimensions | undefined {
  if (content.length < FRAME_HEADER_BYTES || content.readUInt16BE(0) !== START_OF_IMAGE) return undefined;

  let dimensions: Dimensions | undefined;
  let offset = 2;
  while (offset + FRAME_HEADER_BYTES <= content.length && content[offset] === 0xff) {
    const marker = content.readUInt16BE(offset);
    if (marker === START_OF_SCAN) {
      // An EXIF thumbnail has its own end marker before the scan, and some cameras append data after the last one.
      return content.lastIndexOf(END_OF_IMAGE) > offset ? dimensions : undefined;
    }
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      dimensions = { height: content.readUInt16BE(offset + 5), width: content.readUInt16BE(offset + 7) };
    }
    offset += marker === FILL_BYTES ? 1 : 2 + content.readUInt16BE(offset + 2);
  }
  return undefined;
}
