import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/components';
import {useStackNavigation} from '../../../shared/navigation';

interface ViewRequestButtonProps {
  requestId: string;
  variant?: 'primary' | 'tinted';
}

export function ViewRequestButton({
  requestId,
  variant,
}: ViewRequestButtonProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Button
      variant={variant}
      label={t('payments.viewRequest')}
      onPress={() => navigation.popTo('RequestDetail', {requestId})}
    />
  );
}
