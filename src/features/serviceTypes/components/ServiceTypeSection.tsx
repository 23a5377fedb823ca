import type {ServiceTypeRead} from '../../../services/api';
import {Grid, SectionHeader} from '../../../shared/components';
import {ServiceTypeCard} from './ServiceTypeCard';

interface ServiceTypeSectionProps {
  title: string;
  serviceTypes: ServiceTypeRead[];
}

export function ServiceTypeSection({
  title,
  serviceTypes,
}: ServiceTypeSectionProps) {
  if (serviceTypes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <Grid columnCount={2}>
        {serviceTypes.map(serviceType => (
          <ServiceTypeCard key={serviceType.id} serviceType={serviceType} />
        ))}
      </Grid>
    </>
  );
}
