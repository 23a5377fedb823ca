import {useTranslation} from 'react-i18next';
import {Screen, TitleHeader} from '../../../shared/components';

export function ContractsScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={<TitleHeader title={t('navigation.tabs.Contracts')} />}>
      {null}
    </Screen>
  );
}
