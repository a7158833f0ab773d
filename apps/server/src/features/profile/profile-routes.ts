import { profileChangesSchema, userSchema } from '@campus/domain';
import { readMultipartForm, requireFile } from '../../http/multipart-form.ts';
import { idParamsSchema, type HttpServer } from '../../http/schema-validation.ts';
import { sendJpeg } from '../../http/send-jpeg.ts';
import type { ServerContext } from '../../server-context.ts';
import * as userService from '../users/user-service.ts';
import * as profileService from './profile-service.ts';

export function registerProfileRoutes(server: HttpServer, context: ServerContext): void {
  const response = { 200: userSchema };

  server.get('/me', { schema: { response } }, (request) =>
    userService.getUser(context, request.actor.userId),
  );

  server.patch('/me', { schema: { body: profileChangesSchema, response } }, (request) =>
    profileService.updateProfile(context, request.actor.userId, request.body),
  );

  server.put(
    '/me/photo',
    { schema: { multipart: { files: { photo: 'image/jpeg' } }, response } },
    async (request) =>
      profileService.setProfilePhoto(
        context,
        request.actor.userId,
        requireFile(await readMultipartForm(request), 'photo'),
      ),
  );

  server.delete('/me/photo', { schema: { response } }, (request) =>
    profileService.setProfilePhoto(context, request.actor.userId, null),
  );

  server.get(
    '/users/:id/photo',
    { schema: { params: idParamsSchema, produces: ['image/jpeg'] } },
    async (request, reply) =>
      sendJpeg(reply, await profileService.getProfilePhoto(context, request.actor, request.params.id)),
  );
}
