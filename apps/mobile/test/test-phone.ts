import { authResultSchema } from '@campus/domain';
import { onTestFinished } from 'vitest';
import { createPortraitJpeg } from '../../server/dev/demo/demo-check-ins';
import { TEST_PASSWORD } from '../../server/test/factories/user-factories';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { createTestDevice } from './create-test-device';

/** Runs the app without its screens against a test campus, signed in as `user` if one is given. */
export async function startTestPhone(campus, user = undefined) {
  const phone = {
    /** "METHOD /path" of each request sent. */
    requests: [],
    /** Replace it to alter or lose responses. `sendRequest` forwards the request to the server. */
    interceptRequest: (sendRequest, _requestLine) => sendRequest(),
    device: createTestDevice({
      now: new Date(campus.clock.getNowMs()).toISOString(),
      createJpeg: () => createPortraitJpeg(0),
      async fetch(url, init) {
        const requestLine = `${init.method} ${new URL(url).pathname}`;
        phone.requests.push(requestLine);
        return phone.interceptRequest(() => fetch(url, init), requestLine);
      },
    }),
    runtime: null,
    get scope() {
      return phone.runtime?.accounts.store.getState().scope;
    },
    async signIn({ email }) {
      const request = { method: 'POST', path: '/auth/sign-in', body: { email, password: TEST_PASSWORD } };
      await phone.runtime.accounts.completeSignIn(
        await phone.runtime.publicApi.requestJson(request, authResultSchema),
      );
      await phone.scope.sync.synchronize();
    },
    /** Discards everything in memory and starts from the device's storage. */
    async restartApp() {
      await phone.scope?.close();
      phone.runtime = createAppRuntime(phone.device, campus.url);
      await phone.runtime.ensureStarted();
    },
  };
  onTestFinished(() => phone.scope?.close());

  await phone.restartApp();
  if (user) await phone.signIn(user);
  return phone;
}

/** An `interceptRequest` with which the server processes each request but the phone receives no response. */
export async function loseResponse(sendRequest) {
  await (await sendRequest()).arrayBuffer();
  throw new TypeError('Network request failed');
}
