import {useTranslation} from 'react-i18next';
import {ListCard, Row} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useStackNavigation} from '../../../shared/navigation';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';
import {isCustomerErased} from '../utils/status.utils';

export function RelatedRequestsCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {isOffline} = useOfflineStatus();
  const isOffice = useIsOffice();
  const {id, status, followUpId, followUpOfId, needsFollowUp} = serviceRequest;
  // While a follow-up is needed, the footer offers it.
  const canOfferFollowUp =
    isOffice &&
    status === 'completed' &&
    !isCustomerErased(serviceRequest) &&
    !followUpId &&
    !needsFollowUp;

  if (!followUpId && !followUpOfId && !canOfferFollowUp) {
    return null;
  }
  return (
    <ListCard>
      {followUpOfId && (
        <Row
          icon="arrow-undo-outline"
          title={t('requests.followUp.openOriginal')}
          onPress={() =>
            navigation.push('RequestDetail', {requestId: followUpOfId})
          }
        />
      )}
      {followUpId && (
        <Row
          icon="arrow-redo-outline"
          title={t('requests.followUp.open')}
          onPress={() =>
            navigation.push('RequestDetail', {requestId: followUpId})
          }
        />
      )}
      {canOfferFollowUp && (
        <Row
          icon="arrow-redo-outline"
          title={t('requests.followUp.book')}
          subtitle={t('requests.followUp.free')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('NewRequest', {followUpOfId: id})}
        />
      )}
    </ListCard>
  );
}
