import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {invalidateTags, type PropertyRead} from '../../../services/api';
import {
  Button,
  QueryView,
  Screen,
  SectionHeader,
} from '../../../shared/components';
import {
  NoPropertiesState,
  PropertyListCard,
  useProperties,
} from '../../properties';
import {OPEN_STATUSES, useServiceRequests} from '../../requests';
import {isOffered, useServiceTypes} from '../../serviceTypes';
import {ActiveRequestsSection} from '../components/ActiveRequestsSection';
import {HomeHeader} from '../components/HomeHeader';
import {HomeSkeleton} from '../components/HomeSkeleton';
import {ServiceShortcutsSection} from '../components/ServiceShortcutsSection';

const MAX_VISIBLE_PROPERTY_COUNT = 3;

export function HomeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const propertiesQuery = useProperties();
  const requestsQuery = useServiceRequests({
    status: OPEN_STATUSES,
    order: 'schedule',
  });
  const serviceTypes = useServiceTypes().data?.filter(isOffered) ?? [];

  function renderContent(properties: PropertyRead[]) {
    if (properties.length === 0) {
      return (
        <>
          <NoPropertiesState
            onAdd={() => navigation.navigate('PropertyEdit', {})}
          />
          <Button
            variant="link"
            label={t('home.linkAccount')}
            onPress={() => navigation.navigate('LinkAccount')}
          />
        </>
      );
    }
    return (
      <>
        <ActiveRequestsSection query={requestsQuery} />
        {serviceTypes.length > 0 && (
          <ServiceShortcutsSection serviceTypes={serviceTypes} />
        )}
        <SectionHeader
          title={t('properties.title')}
          action={{
            label: t('home.manageProperties'),
            onPress: () => navigation.navigate('Properties'),
          }}
        />
        <PropertyListCard
          properties={properties.slice(0, MAX_VISIBLE_PROPERTY_COUNT)}
        />
      </>
    );
  }

  return (
    <Screen
      header={<HomeHeader isNewCustomer={propertiesQuery.data?.length === 0} />}
      onRefresh={() =>
        invalidateTags(queryClient, [
          'notifications',
          'properties',
          'requests',
          'service-types',
        ])
      }>
      <QueryView query={propertiesQuery} skeleton={<HomeSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
