import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import {SlotTemplateForm} from '../components/SlotTemplateForm';
import {useSlotTemplate} from '../hooks/useSlots';

export function SlotTemplateScreen() {
  const {t} = useTranslation();
  const query = useSlotTemplate();
  const header = <BackHeader title={t('slots.template.title')} />;

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={<ContentSkeleton layout="rows" count={4} />}>
      {template => <SlotTemplateForm header={header} template={template} />}
    </QueryScreen>
  );
}
