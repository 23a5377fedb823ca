import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, Card, IconButton, Row} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {SiteNotes} from '../../properties';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';

export function CustomerCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatPhone} = useFormatters();
  const {openDialer} = useExternalLinks();
  const isOffice = useIsOffice();
  const {customerId, customerName: name, customerPhone} = serviceRequest;
  const avatar = <Avatar name={name} tone="neutral" />;

  if (!isOffice) {
    return null;
  }
  if (!customerPhone) {
    return (
      <Card>
        <Row leading={avatar} title={name || t('common.deletedAccount')} />
      </Card>
    );
  }
  return (
    <Card>
      <Row
        leading={avatar}
        title={name}
        subtitle={formatPhone(customerPhone)}
        numberOfLines={2}
        hasChevron
        onPress={() => navigation.navigate('CustomerDetail', {customerId})}
        accessory={
          <IconButton
            variant="tinted"
            icon="call-outline"
            label={t('requests.detail.callPerson', {name})}
            onPress={() => openDialer(customerPhone)}
          />
        }
      />
      <SiteNotes site={serviceRequest} />
    </Card>
  );
}
