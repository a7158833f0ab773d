import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUserScope } from '../runtime/runtime-context';
import type { UserScope } from '../runtime/user-scope';
import { EXTENDED_TIMEOUT_MS } from './http-transport';
import { getImageCachePath } from './image-cache-path';

async function loadPrivateImage({ api, cacheFiles }: UserScope, apiPath: string): Promise<string | null> {
  const cachePath = getImageCachePath(apiPath);
  const cachedFile = await cacheFiles.findFile(cachePath);
  if (cachedFile) return cachedFile.uri;
  await cacheFiles.writeFile(
    cachePath,
    await api.requestFile({ path: apiPath, timeoutMs: EXTENDED_TIMEOUT_MS }, 'image/jpeg'),
  );
  return (await cacheFiles.findFile(cachePath))?.uri ?? null;
}

/** Downloads a JPEG that needs the access token into the user's cache directory, and returns its local URI. */
export function usePrivateImage(apiPath: string | null): UseQueryResult<string | null> {
  const scope = useUserScope();
  return useQuery({
    queryKey: ['image', apiPath],
    queryFn: () => (apiPath ? loadPrivateImage(scope, apiPath) : null),
  });
}
