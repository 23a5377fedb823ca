import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, Notice, Row} from '../../../shared/components';
import {ExtraChargesSection} from '../../extraCharges';
import {
  ProblemCard,
  RatingCard,
  ReceiptButton,
  WorkReportSection,
} from '../../requests';
import type {JobProps} from '../jobs.types';
import {JobHeading} from './JobHeading';
import {JobSiteCard} from './JobSiteCard';
import {JobUnitsSection} from './JobUnitsSection';

export function JobSections({job}: JobProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, status, receiptUrl} = job;

  return (
    <>
      <JobHeading job={job} />
      {status === 'cancelled' && (
        <Notice tone="warning" message={t('jobs.detail.cancelled')} />
      )}
      <JobSiteCard job={job} />
      <ProblemCard serviceRequest={job} />
      <WorkReportSection serviceRequest={job} />
      <RatingCard serviceRequest={job} />
      {/* Complete is disabled offline; this row still opens its draft. */}
      {status === 'in_progress' && (
        <ListCard>
          <Row
            leading={<IconTile icon="create-outline" tone="purple" />}
            title={t('jobs.detail.draft')}
            subtitle={t('jobs.detail.draftHint')}
            onPress={() => navigation.navigate('CompleteJob', {requestId: id})}
          />
        </ListCard>
      )}
      <JobUnitsSection job={job} />
      <ExtraChargesSection serviceRequest={job} />
      {status === 'completed' && receiptUrl && (
        <ReceiptButton url={receiptUrl} />
      )}
    </>
  );
}
