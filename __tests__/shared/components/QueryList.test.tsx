import {screen} from '@testing-library/react-native';
import {QueryList, Text} from '../../../src/shared/components';
import {buildHttpError, renderInScreen} from '../renderInScreen';

function buildQuery(pages, overrides) {
  return {
    data: {pages: pages.map(items => ({items}))},
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
}

function renderQueryList(query, props) {
  return renderInScreen(
    <QueryList
      query={query}
      getKey={item => item}
      renderItem={item => <Text>{item}</Text>}
      empty={<Text>No people yet</Text>}
      {...props}
    />,
  );
}

function getTexts(elements) {
  return elements.map(element => element.props.children);
}

describe('QueryList', () => {
  it('shows one heading per section when a section spans two pages', async () => {
    await renderQueryList(buildQuery([['Anil'], ['Arun', 'Divya']]), {
      getSectionTitle: name => name[0],
    });

    expect(getTexts(screen.getAllByRole('heading'))).toEqual(['A', 'D']);
  });

  it('shows the empty state when there are no items', async () => {
    await renderQueryList(buildQuery([[]]));

    expect(screen.getByText('No people yet')).toBeOnTheScreen();
  });

  it('shows "No results" when a filter matches no items', async () => {
    await renderQueryList(buildQuery([[]]), {isFiltered: true});

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  it('fetches the next page when the end of the list is visible', async () => {
    const query = buildQuery([['Arun']], {hasNextPage: true});

    await renderQueryList(query);

    expect(query.fetchNextPage).toHaveBeenCalled();
  });

  it('waits for Retry when the next page failed', async () => {
    const query = buildQuery([['Arun']], {
      hasNextPage: true,
      isFetchNextPageError: true,
      error: buildHttpError(500),
    });

    await renderQueryList(query);

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });

  it('mounts only a window of rows when there are 2,000 items', async () => {
    const items = Array.from({length: 2000}, (_, index) => `Row ${index}`);

    await renderQueryList(buildQuery([items]));

    expect(screen.getAllByText(/^Row/).length).toBeLessThan(50);
  });
});
