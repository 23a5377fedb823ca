import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {Note} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface SiteNotesProps {
  site: Pick<PropertyRead, 'accessNotes' | 'contactName' | 'contactPhone'>;
}

export function SiteNotes({site}: SiteNotesProps) {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const {accessNotes, contactName, contactPhone} = site;
  // The number has its own line, so that it never wraps between digits.
  const contact = [contactName, contactPhone && formatPhone(contactPhone)]
    .filter(Boolean)
    .join('\n');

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
