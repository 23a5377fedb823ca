import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ServiceRequestSummary} from '../../../services/api';
import {Badge, Text, WrappingRow} from '../../../shared/components';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {getFirstName} from '../../../shared/utils/text.utils';
import {createStyleHook, radius, spacing} from '../../../theme';
import {useRequestLocation} from '../hooks/useLocations';
import {getJobCoordinates} from '../utils/location.utils';
import {TripDistanceText} from './TripDistanceText';
import {TripMap} from './TripMap';

interface LiveTrackingSectionProps {
  serviceRequest: ServiceRequestSummary;
  /** Displayed in the panel, below the heading. */
  children?: ReactNode;
}

/** The map of a request that is on the way. As the first child of a Screen, it extends to the edges. */
export function LiveTrackingSection({
  serviceRequest,
  children,
}: LiveTrackingSectionProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isOffline} = useOfflineStatus();
  const {location, isLoading} = useRequestLocation(serviceRequest.id);
  const destination = getJobCoordinates(serviceRequest);
  const name = getFirstName(serviceRequest.engineerName ?? '');

  if (destination === null) {
    return children;
  }
  return (
    <View style={styles.section}>
      <TripMap
        destination={destination}
        destinationLabel={serviceRequest.property.label}
        position={location}
      />
      <View style={styles.panel}>
        <WrappingRow
          style={styles.heading}
          trailing={
            location &&
            !isOffline && (
              <Badge hasDot tone="success" label={t('tracking.trip.live')} />
            )
          }>
          <Text role="heading" variant="title">
            {t('tracking.trip.title', {
              name: name || t('tracking.trip.unnamedEngineer'),
            })}
          </Text>
          {location ? (
            <TripDistanceText location={location} destination={destination} />
          ) : (
            <Text variant="caption">
              {t(
                isLoading
                  ? 'tracking.trip.loading'
                  : 'tracking.trip.unavailable',
              )}
            </Text>
          )}
        </WrappingRow>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    section: {marginHorizontal: -spacing.lg, marginTop: -spacing.lg},
    panel: {
      gap: spacing.md,
      marginTop: -radius.sheet,
      padding: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    heading: {alignItems: 'flex-start'},
  }),
);
