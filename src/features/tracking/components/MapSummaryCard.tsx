import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Illustration, Row, Text} from '../../../shared/components';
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
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {t(`tracking.map.${filter}.summary`, {count: jobs.length})}
        </Text>
        <Text variant="caption">{t('tracking.map.hint')}</Text>
      </View>
      <View style={styles.legend}>
        {legendEntries.map(({kind, jobCount}) => (
          <Badge
            key={kind}
            {...PIN_APPEARANCES[kind]}
            label={`${t(`tracking.map.pins.${kind}`)} ${jobCount}`}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
