import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePlatformServices} from '../../../services/platform';
import {ContentSkeleton, EmptyState} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {createStyleHook, spacing} from '../../../theme';

type PageStatus = 'loading' | 'loaded' | 'failed';

// iOS also reports the inline frames that a checkout page creates for its card fields.
const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;

interface WebPageProps {
  url: string;
  /** The accessibility label. */
  label: string;
  /** Can refuse a navigation to a web URL. Other schemes, such as `tel:` and `upi:`, open their own app. */
  shouldLoadWebUrl?: (url: string) => boolean;
}

export function WebPage({url, label, shouldLoadWebUrl}: WebPageProps) {
  const {t} = useTranslation();
  const {WebView} = usePlatformServices();
  const {openUrl} = useExternalLinks();
  const styles = useStyles();
  const [status, setStatus] = useState<PageStatus>('loading');

  function shouldLoadUrl(nextUrl: string): boolean {
    if (WEB_URL_PATTERN.test(nextUrl)) {
      return shouldLoadWebUrl?.(nextUrl) ?? true;
    }
    openUrl(nextUrl);
    return false;
  }

  // An HTTP error page also finishes loading, after its error event.
  const handleLoad = () =>
    setStatus(current => (current === 'failed' ? current : 'loaded'));

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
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
      </ScrollView>
    );
  }

  return (
    <View style={styles.page}>
      <WebView
        url={url}
        label={label}
        shouldLoadUrl={shouldLoadUrl}
        onLoad={handleLoad}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={styles.skeleton}>
          <ContentSkeleton layout="detail" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    page: {flex: 1},
    failure: {flexGrow: 1, padding: spacing.lg},
    skeleton: {
      position: 'absolute',
      inset: 0,
      padding: spacing.lg,
      backgroundColor: colors.background,
    },
  }),
);
