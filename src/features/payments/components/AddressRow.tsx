import type {PropertySummary} from '../../../services/api';
import {IconTile, Row} from '../../../shared/components';

interface AddressRowProps {
  property: PropertySummary;
}

export function AddressRow({property}: AddressRowProps) {
  return (
    <Row
      leading={<IconTile icon="home-outline" tone="neutral" />}
      title={property.label}
      subtitle={property.addressText}
    />
  );
}
