import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {PropertyForm} from '../components/PropertyForm';
import {useProperty} from '../hooks/useProperties';

export function PropertyEditScreen({
  route,
  navigation,
}: ScreenProps<'PropertyEdit'>) {
  const {propertyId, ownerId, isForBooking} = route.params;
  const {t} = useTranslation();

  function handleCreated(id: string) {
    if (isForBooking) {
      navigation.popTo('NewRequest', {propertyId: id}, {merge: true});
    } else {
      navigation.replace('PropertyDetail', {propertyId: id});
    }
  }

  return propertyId ? (
    <ExistingPropertyForm
      propertyId={propertyId}
      onSaved={() => navigation.goBack()}
    />
  ) : (
    <PropertyForm
      header={<BackHeader title={t('properties.property.newTitle')} />}
      ownerId={ownerId}
      onSaved={handleCreated}
    />
  );
}

interface ExistingPropertyFormProps {
  propertyId: string;
  onSaved: () => void;
}

function ExistingPropertyForm({
  propertyId,
  onSaved,
}: ExistingPropertyFormProps) {
  const {t} = useTranslation();
  const query = useProperty(propertyId);
  const header = <BackHeader title={t('properties.property.editTitle')} />;

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={<ContentSkeleton layout="form" />}>
      {property => (
        <PropertyForm header={header} property={property} onSaved={onSaved} />
      )}
    </QueryScreen>
  );
}
