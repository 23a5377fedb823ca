import {useTranslation} from 'react-i18next';
import {Avatar, Button, ButtonRow, Card, Row} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {getFirstName} from '../../../shared/utils/text.utils';
import {SiteNotes} from '../../properties';
import {OPEN_STATUSES} from '../../requests';
import type {JobProps} from '../jobs.types';

export function JobSiteCard({job}: JobProps) {
  const {t} = useTranslation();

  return (
    <Card>
      <Row
        leading={<Avatar name={job.customerName} tone="neutral" />}
        title={job.customerName || t('common.deletedAccount')}
        subtitle={job.property.addressText}
      />
      <SiteNotes site={job} />
      {OPEN_STATUSES.includes(job.status) && <SiteButtons job={job} />}
    </Card>
  );
}

function SiteButtons({job}: JobProps) {
  const {t} = useTranslation();
  const {openDialer, openDirections} = useExternalLinks();
  const {contactName, contactPhone, customerName, customerPhone} = job;
  const {lat, lng} = job.property;

  function renderCallButton(phoneNumber: string, name: string | null) {
    return (
      <Button
        variant="tinted"
        icon="call-outline"
        label={
          name
            ? t('requests.detail.callPerson', {name: getFirstName(name)})
            : t('common.call')
        }
        onPress={() => openDialer(phoneNumber)}
      />
    );
  }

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
      {contactPhone && renderCallButton(contactPhone, contactName)}
      {customerPhone &&
        renderCallButton(customerPhone, contactPhone ? customerName : null)}
    </ButtonRow>
  );
}
