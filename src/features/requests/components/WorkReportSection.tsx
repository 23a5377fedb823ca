import {useTranslation} from 'react-i18next';
import {Card, SectionHeader, Text} from '../../../shared/components';
import {PhotoGrid} from '../../photos';
import type {ServiceRequestProps} from '../requests.types';

export function WorkReportSection({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const {workNotes, photos, afterPhotos, outcome} = serviceRequest;
  const captionedPhotos = [
    ...photos.map(photo => ({...photo, caption: t('requests.report.before')})),
    ...afterPhotos.map(photo => ({
      ...photo,
      caption: t('requests.report.after'),
    })),
  ];

  if (!workNotes) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t(
          outcome === 'resolved'
            ? 'requests.report.workDone'
            : 'requests.report.notes',
        )}
      />
      <Card>
        <Text>{workNotes}</Text>
        {captionedPhotos.length > 0 && <PhotoGrid photos={captionedPhotos} />}
      </Card>
    </>
  );
}
