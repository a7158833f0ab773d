import { createPageSchema } from '@campus/domain';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type * as v from 'valibot';
import { useUserScope } from '../runtime/runtime-context';
import type { ApiClient } from './api-client';
import type { HttpRequest } from './http-transport';

interface ApiQueryOptions<Result> extends Pick<HttpRequest, 'path' | 'query'> {
  /** The first element of the query key. A mutation that names it refetches the query. */
  resource: string;
  schema: v.GenericSchema<unknown, Result>;
  isEnabled?: boolean;
  refetchIntervalMs?: number;
}

function useQueryOptions({ resource, path, query, isEnabled, refetchIntervalMs }: ApiQueryOptions<unknown>): {
  queryKey: QueryKey;
  enabled?: boolean;
  refetchInterval?: number;
} {
  // A covered screen stays mounted and would keep polling.
  const refetchInterval = useIsFocused() ? refetchIntervalMs : undefined;
  return { queryKey: [resource, path, query], enabled: isEnabled, refetchInterval };
}

/** Reads from the server, for a screen that needs a connection. */
export function useApiQuery<Result>(options: ApiQueryOptions<Result>): UseQueryResult<Result> {
  const { api } = useUserScope();
  const { path, query, schema } = options;
  return useQuery({ ...useQueryOptions(options), queryFn: () => api.requestJson({ path, query }, schema) });
}

/** Reads a list page by page. `schema` describes one item, and `data` holds the items of all loaded pages. */
export function usePagedApiQuery<Item>(options: ApiQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const { api } = useUserScope();
  const { path, query, schema } = options;
  return useInfiniteQuery({
    ...useQueryOptions(options),
    queryFn: ({ pageParam }) =>
      api.requestJson({ path, query: { ...query, cursor: pageParam } }, createPageSchema(schema)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Writes to the server, then refetches the queries of `changedResources`. */
export function useApiMutation<Result, Input = void>(
  changedResources: string[],
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useUserScope();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    // A request whose response was lost has changed the resources too.
    onSettled() {
      for (const resource of changedResources) void queryClient.invalidateQueries({ queryKey: [resource] });
    },
  });
}
