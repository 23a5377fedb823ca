import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {BottomInsetContext} from '../layout/BottomInsetContext';
import {ContentSkeleton} from '../ui/ContentSkeleton';
import {ListCardItem} from '../ui/ListCardItem';
import {SectionHeader} from '../ui/SectionHeader';
import {Spinner} from '../ui/Spinner';
import {EmptyState} from './EmptyState';
import {ErrorNotice} from './ErrorNotice';
import {buildListEntries, type ListEntry} from './listEntries.utils';
import {getVisibleData, type QueryState} from './queryState.utils';
import {QueryView} from './QueryView';

interface InfiniteQueryState<Item> extends QueryState<{
  pages: Array<{items: Item[]}>;
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: {cancelRefetch: boolean}) => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: InfiniteQueryState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** `cards` spaces the items; `rows` joins each section's items into one card. */
  layout?: 'cards' | 'rows';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  renderSectionHeader?: (title: string, firstItem: Item) => ReactNode;
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  empty: ReactNode;
  /** Replaces `empty` with "No results". */
  isFiltered?: boolean;
  onRefresh?: () => Promise<unknown>;
}

function renderDefaultSectionHeader(title: string) {
  return <SectionHeader title={title} />;
}

export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  layout = 'cards',
  getSectionTitle,
  renderSectionHeader = renderDefaultSectionHeader,
  header,
  empty,
  isFiltered = false,
  onRefresh = query.refetch,
}: QueryListProps<Item>) {
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(onRefresh);
  const items = getVisibleData(query)?.pages.flatMap(page => page.items) ?? [];

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({cancelRefetch: false});
    }
  }

  function renderEntry({item: entry}: ListRenderItemInfo<ListEntry<Item>>) {
    if (entry.type === 'section') {
      return (
        <View style={styles.block}>
          {renderSectionHeader(entry.title, entry.item)}
        </View>
      );
    }
    if (layout === 'cards') {
      return <View style={styles.block}>{renderItem(entry.item)}</View>;
    }
    return (
      <View style={entry.isLast && styles.block}>
        <ListCardItem isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderItem(entry.item)}
        </ListCardItem>
      </View>
    );
  }

  return (
    <FlashList
      data={buildListEntries(items, getKey, getSectionTitle)}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      // FlashList repeats this after each data change, which would retry a failed page in a loop.
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      refreshControl={refreshControl}
      // The default keeps the first visible row fixed, which hides items inserted above it.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The rows scroll under the home bar, and the last one stops above it.
      style={{marginBottom: -bottomInset}}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: spacing.xs + bottomInset},
      ]}
      ListHeaderComponent={
        header ? <View style={styles.block}>{header}</View> : null
      }
      ListEmptyComponent={
        <QueryView
          query={query}
          skeleton={<ContentSkeleton layout={layout} count={4} />}>
          {() => (isFiltered ? <NoResultsState /> : empty)}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.block}>
            <Spinner />
          </View>
        ) : (
          <ErrorNotice
            error={query.isFetchNextPageError ? query.error : null}
            onRetry={loadNextPage}
          />
        )
      }
    />
  );
}

function NoResultsState() {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
  block: {gap: spacing.md, paddingBottom: spacing.md},
});
