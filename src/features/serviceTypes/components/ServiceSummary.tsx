import {StyleSheet, View} from 'react-native';
import type {ServiceTypeRead} from '../../../services/api';
import {ServiceDrawing, Text} from '../../../shared/components';
import {spacing} from '../../../theme';
import {useServiceName} from '../hooks/useServiceName';

interface ServiceSummaryProps {
  serviceType: ServiceTypeRead;
  priceText: string;
}

/** The content of a service's card. */
export function ServiceSummary({serviceType, priceText}: ServiceSummaryProps) {
  const getServiceName = useServiceName();

  return (
    <View>
      <ServiceDrawing drawing={serviceType.illustration} />
      <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
        {getServiceName(serviceType)}
      </Text>
      <Text variant="caption">{priceText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({name: {marginTop: spacing.sm}});
