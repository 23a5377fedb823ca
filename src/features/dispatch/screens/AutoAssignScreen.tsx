import {useTranslation} from 'react-i18next';
import type {AssignmentProposal} from '../../../services/api';
import {
  BackHeader,
  Banner,
  ContentSkeleton,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  SubmitButton,
  Text,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ScreenProps} from '../../../shared/navigation';
import {ProposalCard} from '../components/ProposalCard';
import {useProposalReview} from '../hooks/useProposalReview';

export function AutoAssignScreen({
  route,
  navigation,
}: ScreenProps<'AutoAssign'>) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const {date} = route.params;
  const {query, selectedCount, skippedCount, ...review} =
    useProposalReview(date);

  function renderProposal({assignments, hasRemainingJobs}: AssignmentProposal) {
    if (assignments.length === 0) {
      const reason = hasRemainingJobs ? 'noEngineers' : 'board.allAssigned';
      return (
        <EmptyState
          illustration={hasRemainingJobs ? 'people' : 'jobs'}
          title={t(`dispatch.${reason}.title`)}
          message={t(`dispatch.${reason}.message`)}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      );
    }
    return (
      <>
        <Text variant="caption">{t('dispatch.autoAssign.explanation')}</Text>
        {assignments.map(item => (
          <ProposalCard
            key={item.job.id}
            {...item}
            isSelected={review.isSelected(item)}
            onToggle={() => review.toggleItem(item)}
          />
        ))}
        {hasRemainingJobs && (
          <Notice message={t('dispatch.autoAssign.remaining')} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('dispatch.autoAssign.title')}
          caption={formatDay(date)}
        />
      }
      banner={
        skippedCount > 0 && (
          <Banner
            tone="warning"
            icon="sync-outline"
            title={t('dispatch.autoAssign.skipped', {count: skippedCount})}
          />
        )
      }
      onRefresh={query.refetch}
      footer={
        Boolean(query.data?.assignments.length) && (
          <SubmitButton
            label={t('dispatch.autoAssign.confirm', {count: selectedCount})}
            onPress={review.confirmSelection}
            isDisabled={selectedCount === 0}
            isLoading={review.isPending}
            error={review.error}
          />
        )
      }>
      <QueryView
        query={query}
        skeleton={<ContentSkeleton layout="cards" count={4} />}>
        {renderProposal}
      </QueryView>
    </Screen>
  );
}
