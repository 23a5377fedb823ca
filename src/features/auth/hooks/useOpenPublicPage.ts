import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../../services/platform';

type PublicPage = 'help' | 'privacy';

/** Opens one of the server's public pages in the in-app browser, in the app's language. */
export function useOpenPublicPage(): (page: PublicPage) => void {
  const {t, i18n} = useTranslation();
  const {apiBaseUrl} = usePlatformServices();
  const navigation = useNavigation();

  return page =>
    navigation.navigate('Browser', {
      url: `${apiBaseUrl}/${page}?locale=${i18n.language}`,
      title: t(`auth.publicPages.${page}`),
    });
}
