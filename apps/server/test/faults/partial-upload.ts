import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { createCheckInForm } from '../factories/attendance-factories.ts';
import { createUser } from '../factories/user-factories.ts';
import { createOpenSession } from '../production/check-in-burst.ts';
import { createProxyHeaders } from '../production/proxied-request.ts';

/** Sends the first half of a new student's check-in to `serverUrl`, and resolves once the server is handling it. */
export async function startPartialUpload(campus, serverUrl) {
  const student = await createUser(campus);
  const form = await createCheckInForm(campus, student, await createOpenSession(campus));
  const encodedForm = new Response(form);
  const body = await encodedForm.bytes();
  const splitOffset = Math.floor(body.length / 2);

  const request = createRequest(`${serverUrl}/checkins`, {
    method: 'POST',
    headers: {
      ...createProxyHeaders(student),
      'content-type': encodedForm.headers.get('content-type'),
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  const errorPromise = once(request, 'error').then(([error]) => error);
  request.write(body.subarray(0, splitOffset));
  await once(request, 'continue');

  return {
    waitForError: () => errorPromise,
    retryUpload: () => campus.request(student, 'POST', '/checkins', form),
    async completeUpload() {
      request.end(body.subarray(splitOffset));
      const [response] = await once(request, 'response');
      return { status: response.statusCode, body: await json(response) };
    },
  };
}
