import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../../services/platform';
import {BackHeader, IconButton, Screen} from '../../../shared/components';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {WebPage} from '../components/WebPage';

export function BrowserScreen({route}: ScreenProps<'Browser'>) {
  const {url, title, canShare} = route.params;
  const {t} = useTranslation();
  const {links} = usePlatformServices();
  const showToast = useToast();

  const handleShare = () =>
    links
      .shareText(url)
      .catch(() => showToast(t('browser.linkFailed'), 'error'));

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={title}
          accessory={
            canShare && (
              <IconButton
                icon="share-outline"
                label={t('browser.share')}
                color="primary"
                onPress={handleShare}
              />
            )
          }
        />
      }>
      <WebPage url={url} label={title} />
    </Screen>
  );
}
