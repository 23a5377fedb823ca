import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ServiceTypeRead} from '../../../services/api';
import {Card, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {ServiceSummary} from './ServiceSummary';

interface ServiceTypeCardProps {
  serviceType: ServiceTypeRead;
}

export function ServiceTypeCard({serviceType}: ServiceTypeCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const {id, basePrice, visitCharge} = serviceType;

  return (
    <Card
      onPress={() =>
        navigation.navigate('ServiceTypeEdit', {serviceTypeId: id})
      }
      style={styles.card}>
      <ServiceSummary
        serviceType={serviceType}
        priceText={t('serviceTypes.pricePerUnit', {
          price: formatMoney(basePrice),
        })}
      />
      <Text variant="caption">
        {visitCharge > 0
          ? t('serviceTypes.list.visitCharge', {
              price: formatMoney(visitCharge),
            })
          : t('serviceTypes.list.noVisitCharge')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
