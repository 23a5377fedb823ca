import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ServiceTypeRead} from '../../../services/api';
import {
  ListCard,
  Row,
  SectionHeader,
  ServiceTile,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';

interface ServiceTypeSectionProps {
  title: string;
  serviceTypes: ServiceTypeRead[];
}

export function ServiceTypeSection({
  title,
  serviceTypes,
}: ServiceTypeSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();

  const formatPrices = ({basePrice, visitCharge}: ServiceTypeRead) =>
    joinDetails(
      t('serviceTypes.pricePerUnit', {price: formatMoney(basePrice)}),
      visitCharge > 0
        ? t('serviceTypes.list.visitCharge', {price: formatMoney(visitCharge)})
        : t('serviceTypes.list.noVisitCharge'),
    );

  if (serviceTypes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {serviceTypes.map(serviceType => (
          <Row
            key={serviceType.id}
            leading={<ServiceTile drawing={serviceType.illustration} />}
            title={serviceType.name}
            subtitle={formatPrices(serviceType)}
            onPress={() =>
              navigation.navigate('ServiceTypeEdit', {
                serviceTypeId: serviceType.id,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
