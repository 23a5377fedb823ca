import {useTranslation} from 'react-i18next';
import {BackHeader, IconButton, Screen} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import type {ScreenProps} from '../../../shared/navigation';
import {WebPage} from '../components/WebPage';

export function BrowserScreen({route}: ScreenProps<'Browser'>) {
  const {url, title, canShare} = route.params;
  const {t} = useTranslation();
  const {shareText} = useExternalLinks();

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
                onPress={() => shareText(url)}
              />
            )
          }
        />
      }>
      <WebPage url={url} label={title} />
    </Screen>
  );
}
