import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePlatformServices} from '../../../services/platform';
import {
  CompactTextScope,
  OfflineBanner,
  PillBar,
  Screen,
} from '../../../shared/components';
import {radius, spacing, useTheme} from '../../../theme';
import {MapDetailCard} from '../components/MapDetailCard';
import {MapPendingCard} from '../components/MapPendingCard';
import {useMapMarkers} from '../hooks/useMapMarkers';
import {useStaffMap} from '../hooks/useStaffMap';
import {useStaffMapCamera} from '../hooks/useStaffMapCamera';
import {
  MAP_FILTERS,
  type MapFilter,
  type MapSelection,
} from '../utils/staffMap.utils';

const FILTER_BAR_HEIGHT = 52;
// Fixed, because a change of the map's insets moves its camera.
const CARD_AREA_HEIGHT = 170;

export function StaffMapScreen() {
  const {t} = useTranslation();
  const {MapView} = usePlatformServices();
  const {isDark} = useTheme();
  const {top} = useSafeAreaInsets();
  const [filter, setFilter] = useState<MapFilter>('all');
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const {query, jobs} = useStaffMap(filter);
  const markers = useMapMarkers(jobs, selection, setSelection);
  const fitCoordinates = useStaffMapCamera(jobs, filter);

  function handleFilterChange(nextFilter: MapFilter) {
    setFilter(nextFilter);
    setSelection(null);
  }

  return (
    <Screen isScrollable={false}>
      <MapView
        label={t('tracking.map.label')}
        fitCoordinates={fitCoordinates}
        insets={{top: top + FILTER_BAR_HEIGHT, bottom: CARD_AREA_HEIGHT}}
        markers={markers}
        isDark={isDark}
        onPress={() => setSelection(null)}
        style={styles.map}
      />
      <CompactTextScope>
        <View style={[styles.overlay, {top}]}>
          <PillBar
            options={MAP_FILTERS.map(value => ({
              value,
              label: t(`tracking.map.${value}.label`),
            }))}
            value={filter}
            onChange={handleFilterChange}
          />
          <View style={styles.offlineBanner}>
            <OfflineBanner />
          </View>
        </View>
        <View style={[styles.overlay, styles.cardArea]}>
          {query.data ? (
            <MapDetailCard
              jobs={jobs}
              filter={filter}
              selection={selection}
              onSelect={setSelection}
            />
          ) : (
            <MapPendingCard query={query} />
          )}
        </View>
      </CompactTextScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  offlineBanner: {overflow: 'hidden', borderRadius: radius.control},
  cardArea: {bottom: 0},
});
