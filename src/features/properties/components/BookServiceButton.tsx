import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {SubmitButton} from '../../../shared/components';

interface BookServiceButtonProps {
  property: PropertyRead;
  unitId?: string;
}

export function BookServiceButton({property, unitId}: BookServiceButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {
    customerId: property.ownerId,
    propertyId: property.id,
    unitId,
  };

  return (
    <SubmitButton
      icon="calendar-outline"
      label={t('properties.bookService')}
      // Properties is reachable from New request, which must not open twice.
      onPress={() =>
        navigation.navigate('NewRequest', params, {pop: true, merge: true})
      }
    />
  );
}
