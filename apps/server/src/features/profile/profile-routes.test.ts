import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createPortraitJpeg } from '../../../dev/demo/demo-check-ins.ts';
import { createPortraitSvg } from '../../../dev/demo/portrait-svg.ts';
import { test } from '../../../test/attendance-fixture.ts';
import { createUser } from '../../../test/factories/user-factories.ts';

describe('PATCH /me', () => {
  test('changes the name, student number and programme', async ({ campus, student }) => {
    const changes = { fullName: 'Budi', studentNumber: '007', programme: 'Electronics' };

    expect((await campus.request(student, 'PATCH', '/me', changes)).body).toMatchObject(changes);
  });

  test('ignores isAdmin', async ({ campus, student }) => {
    expect((await campus.request(student, 'PATCH', '/me', { isAdmin: true })).body.isAdmin).toBe(false);
  });
});

describe('the profile photo', () => {
  async function uploadPhoto(campus, user, content = undefined) {
    const form = new FormData();
    form.append('photo', new Blob([content ?? (await createPortraitJpeg(0))]), 'photo');
    return campus.request(user, 'PUT', '/me/photo', form);
  }

  test('is stored without its EXIF metadata', async ({ campus, student }) => {
    const photo = await sharp(await createPortraitJpeg(0))
      .withExif({ IFD3: { GPSLatitudeRef: 'S' } })
      .toBuffer();
    const { body: user } = await uploadPhoto(campus, student, photo);

    const { body } = await campus.request(student, 'GET', user.photoUrl);

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  test('cannot be an SVG', async ({ campus, student }) => {
    expect(await uploadPhoto(campus, student, createPortraitSvg(0))).toMatchObject({
      status: 422,
      body: { code: 'invalid_photo' },
    });
  });

  test('is hidden from other students', async ({ campus, student }) => {
    const { body: user } = await uploadPhoto(campus, student);

    expect((await campus.request(await createUser(campus), 'GET', user.photoUrl)).status).toBe(404);
  });

  test('is deleted from the photo store when removed', async ({ campus, student }) => {
    await uploadPhoto(campus, student);

    await campus.request(student, 'DELETE', '/me/photo');
    await campus.jobQueue.executeQueuedJobs(campus.context);

    expect(campus.photoStore.listKeys()).toEqual([]);
  });
});
