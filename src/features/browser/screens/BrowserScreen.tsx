import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatformServices} from '../../../services/platform';
import {
  BackHeader,
  ContentSkeleton,
  EmptyState,
  IconButton,
  Screen,
} from '../../../shared/components';
import {useToast} from '../../../shared/hooks/useToast';
import type {ScreenProps} from '../../../shared/navigation';
import {createStyleHook, spacing} from '../../../theme';

type PageStatus = 'loading' | 'loaded' | 'failed';

const WEB_URL_PATTERN = /^(https?|about):/i;

export function BrowserScreen({route}: ScreenProps<'Browser'>) {
  const {url, title, canShare} = route.params;
  const {t} = useTranslation();
  const {WebView, links} = usePlatformServices();
  const showToast = useToast();
  const styles = useStyles();
  const [status, setStatus] = useState<PageStatus>('loading');

  const handleLinkError = () => showToast(t('browser.linkFailed'), 'error');
  const handleShare = () => links.shareText(url).catch(handleLinkError);

  function shouldLoadUrl(nextUrl: string): boolean {
    if (WEB_URL_PATTERN.test(nextUrl)) {
      return true;
    }
    links.openUrl(nextUrl).catch(handleLinkError);
    return false;
  }

  // An HTTP error page also finishes loading, after its error event.
  const handleLoad = () =>
    setStatus(current => (current === 'failed' ? current : 'loaded'));

  return (
    <Screen
      isScrollable={status === 'failed'}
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
      {status === 'failed' ? (
        <EmptyState
          illustration="offline"
          title={t('browser.errorTitle')}
          message={t('browser.errorMessage')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => setStatus('loading'),
          }}
        />
      ) : (
        <WebView
          url={url}
          label={title}
          shouldLoadUrl={shouldLoadUrl}
          onLoad={handleLoad}
          onError={() => setStatus('failed')}
        />
      )}
      {status === 'loading' && (
        <View style={styles.skeleton}>
          <ContentSkeleton layout="detail" />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    skeleton: {
      position: 'absolute',
      inset: 0,
      padding: spacing.lg,
      backgroundColor: colors.background,
    },
  }),
);
