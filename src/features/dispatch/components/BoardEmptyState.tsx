import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../shared/components';
import type {BoardFilter} from '../hooks/useBoardFilter';

interface BoardEmptyStateProps {
  filter: BoardFilter;
  isCompact: boolean;
}

export function BoardEmptyState({filter, isCompact}: BoardEmptyStateProps) {
  const {t} = useTranslation();
  const reason =
    filter.statusGroup === 'unassigned' ? 'allAssigned' : 'noMatches';
  const allDatesAction = {
    label: t('dispatch.board.showAllDates'),
    onPress: () => filter.setDate(undefined),
  };

  return (
    <EmptyState
      isCompact={isCompact}
      illustration={reason === 'allAssigned' ? 'jobs' : 'search'}
      title={t(`dispatch.board.${reason}.title`)}
      message={t(`dispatch.board.${reason}.message`)}
      action={filter.date ? allDatesAction : undefined}
    />
  );
}
