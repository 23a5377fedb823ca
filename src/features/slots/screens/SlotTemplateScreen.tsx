import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  QueryScreen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import {SlotTemplateForm} from '../components/SlotTemplateForm';
import {useSlotTemplate} from '../hooks/useSlots';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={76} />
    <Skeleton width="30%" height={24} />
    <Skeleton height={326} />
  </SkeletonGroup>
);

export function SlotTemplateScreen() {
  const {t} = useTranslation();
  const query = useSlotTemplate();
  const header = <BackHeader title={t('slots.template.title')} />;

  return (
    <QueryScreen query={query} header={header} skeleton={SKELETON}>
      {template => <SlotTemplateForm header={header} template={template} />}
    </QueryScreen>
  );
}
