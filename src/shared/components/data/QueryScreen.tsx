import type {ReactNode} from 'react';
import {Screen} from '../layout/Screen';
import {getVisibleData} from './queryState.utils';
import {QueryView, type QueryViewProps} from './QueryView';

interface QueryScreenProps<Data> extends Omit<
  QueryViewProps<Data>,
  'isCompact'
> {
  /** Displayed while there is no data. */
  header: ReactNode;
}

/** For a screen whose header, footer or form depends on the data: `children` returns its own Screen. */
export function QueryScreen<Data>({
  header,
  ...viewProps
}: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(viewProps.query);

  if (data !== undefined) {
    return viewProps.children(data);
  }
  return (
    <Screen header={header}>
      <QueryView {...viewProps} />
    </Screen>
  );
}
