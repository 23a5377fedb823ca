import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryList,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ScreenProps} from '../../../shared/navigation';
import {TimeOffRow} from '../components/TimeOffRow';
import {useTimeOff} from '../hooks/useTimeOff';

export function TimeOffScreen({navigation}: ScreenProps<'TimeOff'>) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const query = useTimeOff();

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t('staff.timeOff.title')} />}
      footer={
        <SubmitButton
          icon="add"
          label={t('staff.timeOff.add')}
          onPress={() => navigation.navigate('AddTimeOff')}
        />
      }>
      <QueryList
        query={query}
        layout="rows"
        getKey={({engineerId, date}) => `${engineerId}:${date}`}
        getSectionTitle={({date}) => formatDay(date)}
        renderItem={timeOff => <TimeOffRow timeOff={timeOff} />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t('staff.timeOff.emptyTitle')}
            message={t('staff.timeOff.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
