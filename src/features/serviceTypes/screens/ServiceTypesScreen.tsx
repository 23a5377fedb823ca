import {useTranslation} from 'react-i18next';
import type {ServiceTypeRead} from '../../../services/api';
import {
  BackHeader,
  EmptyState,
  GridSkeleton,
  Note,
  QueryView,
  Screen,
  Skeleton,
  SkeletonGroup,
  SubmitButton,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {ServiceTypeSection} from '../components/ServiceTypeSection';
import {useServiceTypes} from '../hooks/useServiceTypes';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton width={160} height={24} />
    <GridSkeleton cardHeight={152} />
  </SkeletonGroup>
);

export function ServiceTypesScreen({navigation}: ScreenProps<'ServiceTypes'>) {
  const {t} = useTranslation();
  const query = useServiceTypes();

  function renderServiceTypes(serviceTypes: ServiceTypeRead[]) {
    const editableTypes = serviceTypes.filter(({kind}) => kind === 'standard');
    if (editableTypes.length === 0) {
      return (
        <EmptyState
          illustration="money"
          title={t('serviceTypes.list.emptyTitle')}
          message={t('serviceTypes.list.emptyMessage')}
        />
      );
    }
    return (
      <>
        <ServiceTypeSection
          title={t('serviceTypes.list.offered')}
          serviceTypes={editableTypes.filter(({active}) => active)}
        />
        <ServiceTypeSection
          title={t('serviceTypes.list.hidden')}
          serviceTypes={editableTypes.filter(({active}) => !active)}
        />
        <Note
          icon="shield-checkmark-outline"
          text={t('serviceTypes.list.builtInNote')}
        />
      </>
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('serviceTypes.list.title')} />}
      onRefresh={query.refetch}
      footer={
        <SubmitButton
          icon="add"
          label={t('serviceTypes.list.add')}
          onPress={() => navigation.navigate('ServiceTypeEdit', {})}
        />
      }>
      <QueryView query={query} skeleton={SKELETON}>
        {renderServiceTypes}
      </QueryView>
    </Screen>
  );
}
