export {
  configureApiClient,
  setBearerToken,
  subscribeToTokenRejection,
} from './client';
export {monitorAppState, monitorConnectivity} from './connectivity';
export * from './errors';
export * from './generated';
export * from './generated/@tanstack/react-query.gen';
export {createIdempotencyKey} from './idempotency';
export * from './invalidation';
export {CACHE_MAX_AGE_MS, createQueryClient} from './queryClient';
