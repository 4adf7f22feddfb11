import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // React Query's default network mode pauses every query offline, local reads included.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
