import {useTranslation} from 'react-i18next';
import type {UnitRead} from '../../../services/api';
import {
  BackHeader,
  Card,
  EmptyState,
  QueryList,
  QueryScreen,
  Screen,
  SectionHeader,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {BookServiceButton} from '../components/BookServiceButton';
import {UnitHistoryRow} from '../components/UnitHistoryRow';
import {UnitSummaryCard} from '../components/UnitSummaryCard';
import {useProperty} from '../hooks/useProperties';
import {useUnit, useUnitHistory} from '../hooks/useUnits';

export function UnitDetailScreen({route}: ScreenProps<'UnitDetail'>) {
  const {t} = useTranslation();
  const query = useUnit(route.params.unitId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('properties.unit.title')} />}>
      {unit => <UnitDetail unit={unit} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

interface UnitDetailProps {
  unit: UnitRead;
  onRefresh: () => Promise<unknown>;
}

function UnitDetail({unit, onRefresh}: UnitDetailProps) {
  const {t} = useTranslation();
  const property = useProperty(unit.propertyId).data;
  const historyQuery = useUnitHistory(unit.id);

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={unit.roomLabel} />}
      footer={
        property && <BookServiceButton property={property} unitId={unit.id} />
      }>
      <QueryList
        query={historyQuery}
        onRefresh={() => Promise.all([onRefresh(), historyQuery.refetch()])}
        layout="rows"
        getKey={serviceRequest => serviceRequest.id}
        renderItem={serviceRequest => (
          <UnitHistoryRow serviceRequest={serviceRequest} />
        )}
        header={
          <>
            <UnitSummaryCard unit={unit} propertyLabel={property?.label} />
            <SectionHeader title={t('properties.unit.history')} />
          </>
        }
        empty={
          <Card>
            <EmptyState
              isCompact
              illustration="requests"
              title={t('properties.unit.noHistoryTitle')}
              message={t('properties.unit.noHistoryMessage')}
            />
          </Card>
        }
      />
    </Screen>
  );
}
