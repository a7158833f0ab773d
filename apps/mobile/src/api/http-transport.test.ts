import { afterEach, expect, test, vi } from 'vitest';
import { neverRespond } from '../../test/fakes/fake-api';
import { createApiClient } from './api-client';
import { createHttpTransport } from './http-transport';

const createClient = (fetch) => createApiClient(createHttpTransport({ fetch }, 'https://api.campus.example'));

afterEach(() => vi.useRealTimers());

test('aborts a request after 10 s', async () => {
  vi.useFakeTimers();
  const handleError = vi.fn();
  createClient((_url, init) => neverRespond(init))
    .requestNoContent({ path: '/' })
    .catch(handleError);

  await vi.advanceTimersByTimeAsync(10_000);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'server_unreachable' }));
});

test('does not take a captive portal’s 200 for a 204', async () => {
  const client = createClient(async () => new Response('<html>Sign in to Wi-Fi</html>'));

  await expect(client.requestNoContent({ method: 'POST', path: '/sync/records' })).rejects.toMatchObject({
    code: 'server_unreachable',
  });
});
