import { PHOTO_JPEG_QUALITY } from '@campus/domain';
import { createPortraitSvg } from '@campus/server/dev/demo/portrait-svg';

/** Draws the fake camera's photo. The timestamp makes its bytes unique, which avoids the `duplicate_photo` flag. */
export async function createCameraPhotoUri(): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(createPortraitSvg(0))}`;
  await image.decode();

  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d');
  context?.drawImage(image, 0, 0);
  context?.fillText(new Date().toISOString(), 180, image.height - 4);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY }));
}
