import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES, type Language} from '../../../i18n';
import {OptionSheet, Row, Spinner, Text} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useCurrentUser, useUpdateProfile} from '../../auth';

const OPTIONS = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageRow() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {isOffline} = useOfflineStatus();
  const sheet = useDisclosure();
  const showErrorToast = useErrorToast();
  const update = useUpdateProfile();

  function handleChange(locale: Language) {
    update.mutate({body: {locale}}, {onError: showErrorToast});
  }

  return (
    <>
      <Row
        icon="language-outline"
        title={t('account.language')}
        trailing={
          update.isPending ? (
            <Spinner />
          ) : (
            <Text color="secondaryText">{LANGUAGE_NAMES[user.locale]}</Text>
          )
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
