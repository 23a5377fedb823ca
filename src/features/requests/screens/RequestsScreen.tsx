import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  PillBar,
  QueryList,
  Screen,
  TitleHeader,
} from '../../../shared/components';
import {NewRequestButton} from '../components/NewRequestButton';
import {RequestCard} from '../components/RequestCard';
import {
  useServiceRequests,
  type ServiceRequestFilters,
} from '../hooks/useServiceRequests';
import {OPEN_STATUSES} from '../utils/status.utils';

const FILTER_NAMES = ['all', 'active', 'past'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, ServiceRequestFilters> = {
  all: {order: 'newest'},
  active: {status: OPEN_STATUSES, order: 'schedule'},
  past: {status: ['completed', 'cancelled'], order: 'latest'},
};

export function RequestsScreen() {
  const {t} = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const query = useServiceRequests(FILTERS[filterName]);
  const options = FILTER_NAMES.map(value => ({
    value,
    label: t(`requests.list.${value}.label`),
  }));

  return (
    <Screen
      isScrollable={false}
      header={
        <TitleHeader title={t('navigation.tabs.Requests')}>
          <PillBar
            options={options}
            value={filterName}
            onChange={setFilterName}
          />
        </TitleHeader>
      }
      footer={<NewRequestButton variant="primary" />}>
      <QueryList
        key={filterName}
        query={query}
        getKey={serviceRequest => serviceRequest.id}
        renderItem={serviceRequest => (
          <RequestCard serviceRequest={serviceRequest} />
        )}
        empty={
          <EmptyState
            illustration="requests"
            title={t(`requests.list.${filterName}.emptyTitle`)}
            message={t(`requests.list.${filterName}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
