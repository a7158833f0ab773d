const RESPONSE_STATUS = Symbol('status');

/** A route's value with which the server answers with an error. */
export function respondWithError(status, code) {
  return { [RESPONSE_STATUS]: status, code, message: code };
}

/** A route's value with which the server does not answer until the request is aborted. */
export function neverRespond({ signal }) {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('request was aborted'))),
  );
}

/**
 * Creates a `fetch` for component tests. `routes` maps "METHOD /path" to a JSON body, to null for 204,
 * or to a function from the request to either. Any other route answers 404.
 */
export function createFakeApi(routes) {
  const requests = [];

  async function fetch(url, { method, body, signal }) {
    const { pathname, searchParams } = new URL(url);
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      signal,
    };
    requests.push(request);

    const { [request.route]: handler = respondWithError(404, 'not_found') } = routes;
    const responseBody = typeof handler === 'function' ? await handler(request) : handler;
    const status = responseBody === null ? 204 : (responseBody[RESPONSE_STATUS] ?? 200);
    return {
      ok: status < 300,
      status,
      headers: new Headers({ 'content-type': 'application/json' }),
      json: async () => responseBody,
    };
  }

  return {
    fetch,
    routes,
    getRequestBodies: (route) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
