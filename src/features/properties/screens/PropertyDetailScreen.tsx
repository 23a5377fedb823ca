import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
  Screen,
  Skeleton,
  SubmitButton,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {BookServiceButton} from '../components/BookServiceButton';
import {PropertySummaryCard} from '../components/PropertySummaryCard';
import {PropertyUnitsSection} from '../components/PropertyUnitsSection';
import {useProperty} from '../hooks/useProperties';
import {useUnits} from '../hooks/useUnits';

const SKELETON = (
  <>
    <Skeleton height={272} />
    <Skeleton width="20%" height={24} />
    <ContentSkeleton layout="rows" count={2} />
  </>
);

export function PropertyDetailScreen({
  route,
  navigation,
}: ScreenProps<'PropertyDetail'>) {
  const {propertyId} = route.params;
  const {t} = useTranslation();
  const query = useProperty(propertyId);
  const unitsQuery = useUnits({propertyId});

  const handleAddUnit = () => navigation.navigate('UnitEdit', {propertyId});

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('properties.detail.title')} />}
      skeleton={SKELETON}>
      {property => (
        <Screen
          header={<BackHeader title={property.label} />}
          onRefresh={() => Promise.all([query.refetch(), unitsQuery.refetch()])}
          footer={
            (unitsQuery.data?.length ?? property.unitCount) > 0 ? (
              <BookServiceButton property={property} />
            ) : (
              <SubmitButton
                icon="add"
                label={t('properties.addUnit')}
                onPress={handleAddUnit}
              />
            )
          }>
          <PropertySummaryCard property={property} />
          <PropertyUnitsSection query={unitsQuery} onAddUnit={handleAddUnit} />
        </Screen>
      )}
    </QueryScreen>
  );
}
