import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import type {ServiceRequestProps} from '../requests.types';

export function AssignButton({
  serviceRequest: {id, canReassign},
}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <SubmitButton
      variant={canReassign ? 'tinted' : 'primary'}
      icon={canReassign ? 'swap-horizontal-outline' : 'person-add-outline'}
      label={t(
        canReassign ? 'requests.detail.reassign' : 'requests.detail.assign',
      )}
      onPress={() => navigation.navigate('Assign', {requestId: id})}
    />
  );
}
