import { PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE_PX } from '@campus/domain';
import sharp from 'sharp';
import { ApiError } from '../../api-error.ts';
import { createThreadPoolLimit } from '../../thread-pool-limit.ts';
import { readJpegDimensions } from './jpeg-structure.ts';

// 64 megapixels in binary units, because a "64 MP" camera produces 9248 × 6944 pixels.
const MAX_PIXEL_COUNT = 64 * 1024 * 1024;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

const limitConcurrency = createThreadPoolLimit();

// Each photo is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Re-encodes an image as an upright JPEG without metadata, or throws `invalid_photo`. */
export function resizePhoto(image: Buffer, longSidePx: number): Promise<Buffer> {
  return limitConcurrency(async () => {
    const decoder = sharp(image, { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true });
    const { format } = await decoder.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
    return decoder
      .resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
      .toBuffer();
  }).catch((cause: unknown) => {
    throw new ApiError('invalid_photo', 'photo cannot be decoded as JPEG, PNG or WebP', { cause });
  });
}

/** Validates a JPEG's structure, and decodes it only if the phone failed to resize it. */
export async function normalizeJpeg(content: Buffer): Promise<Buffer> {
  const dimensions = readJpegDimensions(content);
  if (!dimensions) throw new ApiError('invalid_photo', 'photo must be a JPEG with an end-of-image marker');
  const { width, height } = dimensions;
  if (width * height === 0 || width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'invalid_photo',
      `photo must have 1 to ${MAX_PIXEL_COUNT} pixels, received ${width}×${height}`,
    );
  }
  return Math.max(width, height) > PHOTO_LONG_SIDE_PX ? resizePhoto(content, PHOTO_LONG_SIDE_PX) : content;
}
