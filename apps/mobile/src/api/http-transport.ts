import { errorBodySchema, SECOND_MS } from '@campus/domain';
import * as v from 'valibot';
import type { NetworkService } from '../device/system-services';
import { RequestError, SERVER_UNREACHABLE } from './request-error';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
/** For requests that carry a file, or whose first attempt failed. */
export const EXTENDED_TIMEOUT_MS = 90 * SECOND_MS;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Parameters that are null or undefined are omitted. */
  query?: Record<string, string | null | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Called once for each attempt. */
  createForm?: () => FormData;
  timeoutMs?: number;
}

/** Converts a 2xx response to its result, and throws if it is not the response that our server sends. */
type ResponseReader<Result> = (response: Response) => Promise<Result>;

export type HttpTransport = <Result>(
  request: HttpRequest,
  readResponse: ResponseReader<Result>,
  accessToken?: string,
) => Promise<Result>;

function formatQuery(query: HttpRequest['query'] = {}): string {
  const entries = Object.entries(query).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return entries.length > 0 ? `?${new URLSearchParams(entries).toString()}` : '';
}

function createRequestInit(
  { method = 'GET', body, createForm }: HttpRequest,
  accessToken?: string,
): RequestInit {
  const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  if (body === undefined) return { method, headers, body: createForm?.() };
  return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Every failure of the returned function is a RequestError. */
export function createHttpTransport(network: NetworkService, apiUrl: string): HttpTransport {
  const baseUrl = apiUrl.replace(/\/$/, '');

  return async (request, readResponse, accessToken) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      const url = baseUrl + request.path + formatQuery(request.query);
      const response = await network.fetch(url, {
        ...createRequestInit(request, accessToken),
        signal: controller.signal,
      });
      if (response.ok) return await readResponse(response);
      throw new RequestError(v.parse(errorBodySchema, await response.json()), response.status);
    } catch (error) {
      if (error instanceof RequestError) throw error;
      throw new RequestError(
        { code: SERVER_UNREACHABLE, message: `${request.path} got no valid response: ${String(error)}` },
        null,
      );
    } finally {
      clearTimeout(timer);
    }
  };
}
