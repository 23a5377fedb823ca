import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';

interface ReceiptButtonProps {
  url: string;
}

export function ReceiptButton({url}: ReceiptButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = t('requests.detail.receipt');

  return (
    <SubmitButton
      variant="tinted"
      icon="receipt-outline"
      label={title}
      offlineMessage={null}
      onPress={() =>
        navigation.navigate('Browser', {url, title, canShare: true})
      }
    />
  );
}
