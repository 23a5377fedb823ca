import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '../../../services/api';
import {Avatar, Card, Note, Notice, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useErasureConsequences} from '../hooks/useErasureConsequences';
import {DeletionRequestActions} from './DeletionRequestActions';

interface DeletionRequestCardProps {
  deletionRequest: DeletionRequest;
}

export function DeletionRequestCard({
  deletionRequest,
}: DeletionRequestCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatPhone} = useFormatters();
  const consequences = useErasureConsequences(deletionRequest);
  const {userId, role, phone, email, blockingRequestCount} = deletionRequest;
  const name = deletionRequest.name || t('account.queue.unnamed');
  const isBlocked = blockingRequestCount > 0;

  function openCustomer() {
    navigation.navigate('CustomerDetail', {customerId: userId});
  }

  return (
    <Card>
      <Row
        leading={<Avatar name={deletionRequest.name} />}
        title={name}
        subtitle={joinDetails(
          t(`staff.roles.${role}.name`),
          t('account.queue.requestedOn', {
            date: formatDate(deletionRequest.deletionRequestedAt),
          }),
        )}
        onPress={role === 'customer' ? openCustomer : undefined}
      />
      {phone ? <Note icon="call-outline" text={formatPhone(phone)} /> : null}
      {email && <Note icon="mail-outline" text={email} />}
      {consequences.length > 0 && (
        <Note icon="information-circle-outline" text={consequences.join(' ')} />
      )}
      {isBlocked && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          message={t('account.queue.blocked', {count: blockingRequestCount})}
        />
      )}
      {/* The list recycles cards, so the key keeps a mutation's state with its account. */}
      <DeletionRequestActions
        key={userId}
        userId={userId}
        name={name}
        consequences={consequences}
        isBlocked={isBlocked}
      />
    </Card>
  );
}
