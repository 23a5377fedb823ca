import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';

export function NoJobsDueNotice() {
  const {t} = useTranslation();

  return (
    <Notice
      tone="success"
      icon="checkmark-circle-outline"
      message={t('jobs.noJobsDue')}
    />
  );
}
