import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  IconButton,
  Row,
} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {getFirstName} from '../../../shared/utils/text.utils';
import {SiteNotes} from '../../properties';
import {OPEN_STATUSES} from '../../requests';
import type {JobProps} from '../jobs.types';

export function JobSiteCard({job}: JobProps) {
  const {t} = useTranslation();
  const {openDialer} = useExternalLinks();
  const {contactPhone, customerName, customerPhone} = job;

  return (
    <Card>
      <Row
        leading={<Avatar name={customerName} tone="neutral" />}
        title={customerName || t('common.deletedAccount')}
        subtitle={job.property.addressText}
        // The main call button dials the site contact, who may not answer.
        accessory={
          contactPhone &&
          customerPhone && (
            <IconButton
              icon="call-outline"
              color="primary"
              label={t('requests.detail.callPerson', {
                name: getFirstName(customerName),
              })}
              onPress={() => openDialer(customerPhone)}
            />
          )
        }
      />
      <SiteNotes site={job} />
      {OPEN_STATUSES.includes(job.status) && <SiteButtons job={job} />}
    </Card>
  );
}

function SiteButtons({job}: JobProps) {
  const {t} = useTranslation();
  const {openDialer, openDirections} = useExternalLinks();
  const {contactName, contactPhone, customerPhone} = job;
  const {lat, lng} = job.property;
  const phoneNumber = contactPhone ?? customerPhone;
  const callLabel =
    contactPhone && contactName
      ? t('requests.detail.callPerson', {name: getFirstName(contactName)})
      : t('common.call');

  return (
    <ButtonRow>
      {lat !== null && lng !== null && (
        <Button
          variant="tinted"
          icon="navigate-outline"
          label={t('jobs.detail.directions')}
          onPress={() => openDirections({lat, lng})}
        />
      )}
      {phoneNumber && (
        <Button
          variant="tinted"
          icon="call-outline"
          label={callLabel}
          onPress={() => openDialer(phoneNumber)}
        />
      )}
    </ButtonRow>
  );
}
