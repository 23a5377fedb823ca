import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {Note} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';

interface SiteNotesProps {
  site: Pick<PropertyRead, 'accessNotes' | 'contactName' | 'contactPhone'>;
}

export function SiteNotes({site}: SiteNotesProps) {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const {accessNotes, contactName, contactPhone} = site;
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
          text={t('properties.detail.siteContact', {contact})}
        />
      ) : null}
    </>
  );
}
