import type { HttpRequest } from './http-transport';

/** Replaces the collection's item with `id`, or creates an item when `id` is undefined. */
export function createSaveRequest(
  collectionPath: string,
  id: string | undefined,
  body: unknown,
): HttpRequest {
  return id
    ? { method: 'PUT', path: `${collectionPath}/${id}`, body }
    : { method: 'POST', path: collectionPath, body };
}
