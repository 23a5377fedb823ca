import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Illustration, Row, Text} from '../../../shared/components';
import {spacing} from '../../../theme';
import {
  PIN_APPEARANCES,
  PIN_KINDS,
  type MapFilter,
  type MapJob,
} from '../utils/staffMap.utils';

interface MapSummaryCardProps {
  jobs: MapJob[];
  filter: MapFilter;
}

/** Counts the jobs of each pin kind, which also makes it the map's legend. */
export function MapSummaryCard({jobs, filter}: MapSummaryCardProps) {
  const {t} = useTranslation();
  const legendEntries = PIN_KINDS.map(kind => ({
    kind,
    jobCount: jobs.filter(job => job.pinKind === kind).length,
  })).filter(({jobCount}) => jobCount > 0);

  if (jobs.length === 0) {
    return (
      <Card>
        <Row
          leading={<Illustration name="jobs" width={84} />}
          title={t(`tracking.map.${filter}.emptyTitle`)}
          subtitle={t(`tracking.map.${filter}.emptyMessage`)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t(`tracking.map.${filter}.summary`, {count: jobs.length})}
      </Text>
      <View style={styles.legend}>
        {legendEntries.map(({kind, jobCount}) => (
          <View key={kind} accessible style={styles.legendEntry}>
            <Icon
              name={PIN_APPEARANCES[kind].icon}
              tone={PIN_APPEARANCES[kind].tone}
              size={14}
            />
            <Text variant="caption">{t(`tracking.map.pins.${kind}`)}</Text>
            <Text variant="captionStrong">{jobCount}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 6,
  },
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
