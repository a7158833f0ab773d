import * as v from 'valibot';
import type { HttpRequest, HttpTransport } from './http-transport';

/** Each method checks the response's form, so a captive portal's 200 is never mistaken for success. */
export interface ApiClient {
  requestJson<Result>(request: HttpRequest, schema: v.GenericSchema<unknown, Result>): Promise<Result>;
  requestNoContent(request: HttpRequest): Promise<void>;
  requestFile(request: HttpRequest, mimeType: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function createApiClient(transport: HttpTransport): ApiClient {
  return {
    requestJson: (request, schema) =>
      transport(request, async (response) => v.parse(schema, await response.json())),
    requestNoContent: (request) =>
      transport(request, async ({ status }) => {
        if (status !== 204) throw new Error(`status must be 204, received ${status}`);
      }),
    requestFile: (request, mimeType) =>
      transport(request, async (response) => {
        const contentType = response.headers.get('content-type');
        if (!contentType?.startsWith(mimeType))
          throw new Error(`Content-Type must be ${mimeType}, received ${contentType}`);
        return new Uint8Array(await response.arrayBuffer());
      }),
  };
}
