import { QueryClient } from '@tanstack/react-query'

/** Calls fail at once, also when offline, because each screen shows the error with its own Retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  })
}
