import {useTranslation} from 'react-i18next';
import {Screen, TitleHeader} from '../../../shared/components';

export function AccountScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<TitleHeader title={t('navigation.tabs.Account')} />}>
      {null}
    </Screen>
  );
}
