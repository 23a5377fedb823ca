import {skipToken, useQuery} from '@tanstack/react-query';
import {createQuote, type QuoteCreate} from '../../../services/api';

// The route is a POST that only reads, so it has no generated query options.
export function useQuote(body: QuoteCreate | undefined) {
  return useQuery({
    queryKey: [{_id: 'createQuote', tags: ['service-types'], body}],
    queryFn: body ? async () => (await createQuote({body})).data : skipToken,
  });
}
