import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';
import { createCheckIn, submitCheckIn } from '../../../test/factories/attendance-factories.ts';
import { createUser } from '../../../test/factories/user-factories.ts';

const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

function createImage(width, height) {
  return sharp({
    create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 10 } },
  }).jpeg();
}

async function createJpegWithDeclaredSize(sidePx) {
  const jpeg = await createImage(8, 8).toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(sidePx, frameOffset + 5);
  jpeg.writeUInt16BE(sidePx, frameOffset + 7);
  return jpeg;
}

const createTruncatedJpeg = async () => (await createImage(640, 480).toBuffer()).subarray(0, 5000);

describe('upload', () => {
  test.for([
    ['an empty file', async () => Buffer.alloc(0)],
    ['a PNG', () => createImage(64, 48).png().toBuffer()],
    ['a truncated JPEG', createTruncatedJpeg],
    ['a JPEG of 81 megapixels', () => createJpegWithDeclaredSize(9000)],
  ])('returns invalid_photo for %s', async ([, createPhoto], { campus, student, session }) => {
    const response = await submitCheckIn(campus, student, session, { photo: await createPhoto() });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_photo' } });
  });

  test('returns 413 for a file over 10 MB', async ({ campus, student, session }) => {
    const response = await submitCheckIn(campus, student, session, {
      photo: Buffer.alloc(10 * 1024 * 1024 + 1),
    });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  test('accepts a JPEG with camera data after the end marker', async ({ campus, student, session }) => {
    const photo = Buffer.concat([await createImage(64, 48).toBuffer(), Buffer.from('Image_UTC_Data')]);

    expect((await submitCheckIn(campus, student, session, { photo })).status).toBe(201);
  });

  test('resizes a large photo to 1280 px and applies its EXIF rotation', async ({
    campus,
    student,
    session,
  }) => {
    const photo = await createImage(2000, 1500).withMetadata({ orientation: 6 }).toBuffer();
    const { id } = await createCheckIn(campus, student, session, { photo });

    const { body } = await campus.request(student, 'GET', `/checkins/${id}/photo`);

    expect(await sharp(body).metadata()).toMatchObject({ width: 960, height: 1280 });
  });
});

describe.for(['photo', 'thumbnail'])('GET /checkins/:id/%s', (variant) => {
  test('returns a JPEG to an administrator', async ({ campus, student, administrator, session }) => {
    const { id } = await createCheckIn(campus, student, session);

    const { headers } = await campus.request(administrator, 'GET', `/checkins/${id}/${variant}`);

    expect(headers.get('content-type')).toBe('image/jpeg');
  });

  test('returns 404 to another student', async ({ campus, student, session }) => {
    const { id } = await createCheckIn(campus, student, session);

    expect((await campus.request(await createUser(campus), 'GET', `/checkins/${id}/${variant}`)).status).toBe(
      404,
    );
  });
});

describe('thumbnail', () => {
  test('has a long side of 400 px', async ({ campus, student, session }) => {
    const { id } = await createCheckIn(campus, student, session, {
      photo: await createImage(1280, 960).toBuffer(),
    });

    const { body } = await campus.request(student, 'GET', `/checkins/${id}/thumbnail`);

    expect(await sharp(body).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  test('is stored once when first requested in parallel', async ({ campus, student, session }) => {
    const { id, photoKey } = await createCheckIn(campus, student, session);

    await Promise.all([1, 2, 3].map(() => campus.request(student, 'GET', `/checkins/${id}/thumbnail`)));

    expect(campus.photoStore.listKeys()).toEqual([photoKey, expect.any(String)]);
  });

  test('flags a photo that cannot be decoded', async ({ campus, student, administrator, session }) => {
    const photo = Buffer.concat([await createTruncatedJpeg(), END_OF_IMAGE]);
    const { id } = await createCheckIn(campus, student, session, { photo });

    await campus.request(student, 'GET', `/checkins/${id}/thumbnail`);

    const { body } = await campus.request(administrator, 'GET', `/admin/sessions/${session.id}/checkins`);
    expect(body.items[0].flags).toEqual(['unreadable_photo']);
  });
});
