import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {BoardSummary} from '../../../services/api';
import {
  HeaderCounters,
  IconButton,
  TitleHeader,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {NotificationBell} from '../../notifications';
import type {BoardFilter} from '../hooks/useBoardFilter';
import {formatCount} from '../utils/count.utils';

const COUNTER_GROUPS = ['unassigned', 'assigned', 'active', 'done'] as const;

interface BoardHeaderProps {
  filter: BoardFilter;
  summary: BoardSummary | undefined;
  onOpenFilter: () => void;
}

export function BoardHeader({filter, summary, onOpenFilter}: BoardHeaderProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  // An enlarged title does not fit beside four buttons.
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const actions = <BoardActions onOpenFilter={onOpenFilter} />;

  return (
    <TitleHeader
      variant="brand"
      title={t('dispatch.board.title')}
      overline={
        filter.date
          ? formatDate(filter.date, 'weekdayDayMonthLong')
          : t('dispatch.filter.allDates')
      }
      accessory={!hasLargeText && actions}>
      {hasLargeText && actions}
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

function BoardActions({onOpenFilter}: Pick<BoardHeaderProps, 'onOpenFilter'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <IconButton
        variant="header"
        icon="search"
        label={t('dispatch.board.search')}
        onPress={() => navigation.navigate('Customers', {purpose: 'search'})}
      />
      <IconButton
        variant="header"
        icon="options-outline"
        label={t('dispatch.filter.title')}
        onPress={onOpenFilter}
      />
      <IconButton
        variant="header"
        icon="add"
        label={t('dispatch.board.phoneBooking')}
        onPress={() => navigation.navigate('Customers', {purpose: 'booking'})}
      />
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
});
