import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {PropertyRead} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {MapPin} from '../../../shared/components';
import {useTheme} from '../../../theme';

interface PropertyMapProps {
  properties: PropertyRead[];
  style: StyleProp<ViewStyle>;
}

/** A static map. With several properties, each pin displays the initials of its label. */
export function PropertyMap({properties, style}: PropertyMapProps) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {MapView} = usePlatformServices();
  const markers = properties.map(({id, label, lat, lng}) => ({
    id,
    label,
    coordinates: {lat, lng},
    children: (
      <MapPin tone="header" name={properties.length > 1 ? label : undefined} />
    ),
  }));

  return (
    <MapView
      label={t('properties.pin.map')}
      fitCoordinates={markers.map(marker => marker.coordinates)}
      markers={markers}
      isDark={isDark}
      isInteractive={false}
      style={style}
    />
  );
}
