import {useTranslation} from 'react-i18next';
import {Note} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import type {ServiceRequestProps} from '../requests.types';

export function SiteNotes({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const {accessNotes, contactName, contactPhone} = serviceRequest;
  const contact = joinDetails(
    contactName,
    contactPhone && formatPhone(contactPhone),
  );

  return (
    <>
      {accessNotes ? <Note icon="key-outline" text={accessNotes} /> : null}
      {contact ? (
        <Note
          icon="person-outline"
          text={t('requests.detail.siteContact', {contact})}
        />
      ) : null}
    </>
  );
}
