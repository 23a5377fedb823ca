import {useMutation} from '@tanstack/react-query';
import {Button, Text, TextInput} from 'react-native';
import {SignOutButton} from '../../src/features/auth';
import {
  dismissFollowUpMutation,
  listRequestsInfiniteOptions,
} from '../../src/services/api';
import {OfflineBanner} from '../../src/shared/components';
import {useDraft} from '../../src/shared/hooks/useDraft';
import {useErrorMessage} from '../../src/shared/hooks/useErrorMessage';
import {usePaginatedQuery} from '../../src/shared/hooks/usePaginatedQuery';

/** A minimal screen with a list, a mutation and a draft, for tests of the data layer. */
export function AccountDataProbe() {
  const query = usePaginatedQuery(
    listRequestsInfiniteOptions({query: {limit: 2}}),
  );
  const mutation = useMutation({
    ...dismissFollowUpMutation(),
    meta: {invalidates: ['requests']},
  });
  const {draft = '', saveDraft, clearDraft} = useDraft<string>('notes');
  const getErrorMessage = useErrorMessage();
  const error = mutation.error ?? query.error;

  return (
    <>
      <OfflineBanner />
      {error && <Text role="alert">{getErrorMessage(error)}</Text>}
      {query.data?.pages
        .flatMap(page => page.items)
        .map(({id, reference}) => (
          <Text key={id}>{reference}</Text>
        ))}
      <Button title="Load more" onPress={() => query.fetchNextPage()} />
      <Button title="Refresh" onPress={() => query.refetch()} />
      <Button
        title="Mutate"
        onPress={() => mutation.mutate({path: {id: 'request'}})}
      />
      <TextInput aria-label="Draft" value={draft} onChangeText={saveDraft} />
      <Button title="Clear draft" onPress={clearDraft} />
      <SignOutButton />
    </>
  );
}
