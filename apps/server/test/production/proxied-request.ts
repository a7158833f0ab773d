const REQUEST_TIMEOUT_MS = 30_000;

/** Returns the headers with which the trusted proxy forwards a request of `user`, who can be null. */
export function createProxyHeaders(user) {
  return { 'x-forwarded-proto': 'https', ...(user && { authorization: `Bearer ${user.accessToken}` }) };
}

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

export async function sendProxiedRequest(serverUrl, user, method, path, body = undefined) {
  const response = await fetch(serverUrl + path, {
    method,
    headers: createProxyHeaders(user),
    body: encodeBody(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const { status, headers } = response;
  const content = Buffer.from(await response.arrayBuffer());
  const isJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, body: isJson ? JSON.parse(content) : content };
}
