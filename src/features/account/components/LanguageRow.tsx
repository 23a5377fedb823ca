import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES, type Language} from '../../../i18n';
import {OptionSheet, Row, Text} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useToast} from '../../../shared/hooks/useToast';
import {useCurrentUser, useUpdateProfile} from '../../auth';

const OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageRow() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {isOffline} = useOfflineStatus();
  const sheet = useDisclosure();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateProfile();

  function handleChange(locale: Language) {
    update.mutate(
      {body: {locale}},
      {onError: error => showToast(getErrorMessage(error), 'error')},
    );
  }

  return (
    <>
      <Row
        icon="language-outline"
        title={t('account.language')}
        trailing={
          <Text color="secondaryText">{LANGUAGE_NAMES[user.locale]}</Text>
        }
        isDisabled={isOffline || update.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('account.language')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={OPTIONS}
        value={user.locale}
        onChange={handleChange}
      />
    </>
  );
}
