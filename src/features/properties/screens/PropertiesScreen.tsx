import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryView,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {NoPropertiesState} from '../components/NoPropertiesState';
import {PropertyListCard} from '../components/PropertyListCard';
import {useProperties} from '../hooks/useProperties';

export function PropertiesScreen({
  route,
  navigation,
}: ScreenProps<'Properties'>) {
  const ownerId = route.params?.ownerId;
  const {t} = useTranslation();
  const query = useProperties(ownerId);
  const hasProperties = Boolean(query.data?.length);

  const handleAdd = () => navigation.navigate('PropertyEdit', {ownerId});

  return (
    <Screen
      header={<BackHeader title={t('properties.title')} />}
      onRefresh={query.refetch}
      footer={
        hasProperties && (
          <SubmitButton
            icon="add"
            label={t('properties.addProperty')}
            onPress={handleAdd}
          />
        )
      }>
      <QueryView query={query} skeleton={<ContentSkeleton layout="rows" />}>
        {properties =>
          hasProperties ? (
            <PropertyListCard properties={properties} ownerId={ownerId} />
          ) : (
            <NoPropertiesState onAdd={handleAdd} />
          )
        }
      </QueryView>
    </Screen>
  );
}
