import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useClosedDates, useSlotTemplate} from '../hooks/useSlots';

export function ScheduleMenuCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatters();
  const template = useSlotTemplate().data;
  const closedDates = useClosedDates().data;

  const openDayCount = new Set(template?.entries.map(entry => entry.weekday))
    .size;
  const templateSummary =
    openDayCount > 0
      ? t('slots.template.openDays', {count: openDayCount})
      : t('slots.template.notSet');
  const closedDatesSummary = closedDates?.length
    ? t('slots.closedDates.next', {date: formatDay(closedDates[0].date)})
    : t('slots.closedDates.none');

  return (
    <ListCard>
      <Row
        leading={<IconTile icon="repeat-outline" />}
        title={t('slots.template.title')}
        subtitle={template && templateSummary}
        onPress={() => navigation.navigate('SlotTemplate')}
      />
      <Row
        leading={<IconTile icon="lock-closed-outline" tone="warning" />}
        title={t('slots.closedDates.title')}
        subtitle={closedDates && closedDatesSummary}
        onPress={() => navigation.navigate('ClosedDates')}
      />
    </ListCard>
  );
}
