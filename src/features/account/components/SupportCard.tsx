import {useTranslation} from 'react-i18next';
import {ListCard, Row} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useOpenPublicPage} from '../../auth';

export function SupportCard() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const openPublicPage = useOpenPublicPage();

  return (
    <ListCard>
      <Row
        icon="help-circle-outline"
        title={t('auth.publicPages.help')}
        onPress={() => openPublicPage('help')}
      />
      <Row
        icon="call-outline"
        title={t('account.callFirm', {firmName: firm.name})}
        onPress={() => openDialer(firm.phone)}
      />
      <Row
        icon="lock-closed-outline"
        title={t('auth.publicPages.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
    </ListCard>
  );
}
