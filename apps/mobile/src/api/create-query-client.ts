import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Local queries must not pause while offline, and a failed request shows Retry at once.
  const options = { networkMode: 'always', retry: false } as const;
  // The app runtime already refetches on return to the foreground.
  const queries = { ...options, refetchOnWindowFocus: false };
  return new QueryClient({ defaultOptions: { queries, mutations: options } });
}
