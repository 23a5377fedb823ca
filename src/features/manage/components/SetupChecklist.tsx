import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {FirmOverview} from '../../../services/api';
import {
  IconTile,
  ListCard,
  Row,
  SectionHeader,
  SegmentedProgress,
} from '../../../shared/components';

const STEPS = [
  {flag: 'hasServiceTypes', route: 'ServiceTypes', icon: 'pricetags-outline'},
  {flag: 'hasSlots', route: 'SlotTemplate', icon: 'time-outline'},
  {flag: 'hasEngineers', route: 'StaffRoles', icon: 'people-outline'},
] as const;

interface SetupChecklistProps {
  overview: FirmOverview;
}

/** Renders nothing once every step is done. */
export function SetupChecklist({overview}: SetupChecklistProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const progress = {
    current: STEPS.filter(({flag}) => overview[flag]).length,
    total: STEPS.length,
  };

  if (progress.current === progress.total) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('manage.setup.title')}
        caption={t('manage.setup.progress', progress)}
      />
      <SegmentedProgress
        {...progress}
        accessibilityLabel={t('manage.setup.title')}
      />
      <ListCard>
        {STEPS.map(({flag, route, icon}) => (
          <Row
            key={flag}
            leading={
              overview[flag] ? (
                <IconTile icon="checkmark" tone="success" />
              ) : (
                <IconTile icon={icon} />
              )
            }
            title={t(`manage.setup.${flag}.title`)}
            subtitle={
              overview[flag] ? t('common.done') : t(`manage.setup.${flag}.hint`)
            }
            onPress={
              overview[flag] ? undefined : () => navigation.navigate(route)
            }
          />
        ))}
      </ListCard>
    </>
  );
}
