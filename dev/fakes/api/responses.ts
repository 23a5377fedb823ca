import {HttpResponse} from 'msw';
import type {ErrorCode} from '../../../src/services/api';

const DEFAULT_PAGE_SIZE = 20;

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return HttpResponse.json(
    {code, message: `status=${status}, code=${code}`},
    {status},
  );
}

/** The connection fails without a response. */
export function createNetworkError(): Response {
  return HttpResponse.error();
}

/** Applies the `cursor` and `limit` of `query`. A cursor is an index into `records`. */
export function createPage<Item>(
  records: Item[],
  query: URLSearchParams,
): {items: Item[]; nextCursor: string | null} {
  const startIndex = Number(query.get('cursor') ?? 0);
  const endIndex = startIndex + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
