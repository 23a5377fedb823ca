import {useTranslation} from 'react-i18next';
import {Card, IconTile, Row} from '../../../shared/components';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';
import {getUnresolvedOutcome, OUTCOME_ICONS} from '../utils/status.utils';

export function OutcomeCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const audience = useIsOffice() ? 'office' : 'customer';
  const outcome = getUnresolvedOutcome(serviceRequest);

  function describeNextStep(): string {
    if (serviceRequest.needsFollowUp) {
      return t(`requests.followUp.needed.${audience}`);
    }
    return t(
      serviceRequest.followUpId
        ? 'requests.followUp.booked'
        : 'requests.followUp.notPlanned',
    );
  }

  if (outcome === null) {
    return null;
  }
  return (
    <Card>
      <Row
        leading={<IconTile icon={OUTCOME_ICONS[outcome]} tone="warning" />}
        title={t(`requests.outcome.${outcome}.${audience}`)}
        subtitle={describeNextStep()}
      />
    </Card>
  );
}
