import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {BoardSummary} from '../../../services/api';
import {
  HeaderCounters,
  IconButton,
  TitleHeader,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {NotificationBell} from '../../notifications';
import type {BoardFilter} from '../hooks/useBoardFilter';
import {formatCount} from '../utils/count.utils';

const COUNTER_GROUPS = ['unassigned', 'assigned', 'active', 'done'] as const;

interface BoardHeaderProps {
  filter: BoardFilter;
  summary: BoardSummary | undefined;
}

export function BoardHeader({filter, summary}: BoardHeaderProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  return (
    <TitleHeader
      variant="brand"
      title={t('dispatch.board.title')}
      overline={
        filter.date
          ? formatDate(filter.date, 'weekdayDayMonthLong')
          : t('dispatch.filter.allDates')
      }
      accessory={<BoardActions />}>
      <HeaderCounters
        counters={COUNTER_GROUPS.map(group => ({
          label: t(`dispatch.statusGroups.${group}`),
          value:
            summary && formatCount(summary.counts[group], summary.maxCount),
          isSelected: group === filter.statusGroup,
          onPress: () => filter.setStatusGroup(group),
        }))}
      />
    </TitleHeader>
  );
}

function BoardActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <IconButton
        variant="header"
        icon="search"
        label={t('dispatch.board.search')}
        onPress={() => navigation.navigate('Customers', {purpose: 'search'})}
      />
      <IconButton
        variant="header"
        icon="add"
        label={t('dispatch.board.phoneBooking')}
        onPress={() => navigation.navigate('Customers', {purpose: 'booking'})}
      />
      <NotificationBell />
    </>
  );
}
