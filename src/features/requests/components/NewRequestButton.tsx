import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';

interface NewRequestButtonProps {
  variant: 'primary' | 'inverse';
}

export function NewRequestButton({variant}: NewRequestButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <SubmitButton
      variant={variant}
      icon="add"
      label={t('booking.title')}
      offlineMessage={t('booking.schedule.offline')}
      onPress={() => navigation.navigate('NewRequest')}
    />
  );
}
