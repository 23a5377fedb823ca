import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {ServiceTypeForm} from '../components/ServiceTypeForm';
import {useServiceTypes} from '../hooks/useServiceTypes';

export function ServiceTypeEditScreen({route}: ScreenProps<'ServiceTypeEdit'>) {
  const {serviceTypeId} = route.params;
  const {t} = useTranslation();
  const query = useServiceTypes();
  const header = (
    <BackHeader
      title={t(`serviceTypes.form.${serviceTypeId ? 'editTitle' : 'newTitle'}`)}
    />
  );

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={<ContentSkeleton layout="form" />}>
      {serviceTypes => (
        <ServiceTypeForm
          header={header}
          serviceType={serviceTypes.find(({id}) => id === serviceTypeId)}
        />
      )}
    </QueryScreen>
  );
}
