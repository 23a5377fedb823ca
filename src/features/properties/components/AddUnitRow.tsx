import {useTranslation} from 'react-i18next';
import {Row} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';

interface AddUnitRowProps {
  onPress: () => void;
}

export function AddUnitRow({onPress}: AddUnitRowProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();

  return (
    <Row
      icon="add"
      title={t('properties.addUnit')}
      titleColor="primary"
      hasChevron={false}
      isDisabled={isOffline}
      onPress={onPress}
    />
  );
}
