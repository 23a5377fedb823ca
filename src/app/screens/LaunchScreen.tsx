import {useIsRestoring} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SignOutButton} from '../../features/auth';
import {ErrorState, Logo} from '../../shared/components';
import {useOfflineStatus} from '../../shared/hooks/useOfflineStatus';
import {spacing, useTheme} from '../../theme';
import {StandaloneLayout} from '../components/StandaloneLayout';

const LOGO_SIZE = 96;

interface LaunchScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Continues the native launch screen while the account loads. */
export function LaunchScreen({error, onRetry}: LaunchScreenProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isOffline} = useOfflineStatus();
  const isRestoringCache = useIsRestoring();

  if (error || (isOffline && !isRestoringCache)) {
    return (
      <StandaloneLayout>
        <ErrorState error={error} onRetry={onRetry} />
        <SignOutButton />
      </StandaloneLayout>
    );
  }

  return (
    <StandaloneLayout background="header">
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} />
        <ActivityIndicator
          testID="launch-spinner"
          aria-label={t('navigation.openingAccount')}
          color={colors.onHeaderSecondary}
          style={styles.spinner}
        />
      </View>
    </StandaloneLayout>
  );
}

const styles = StyleSheet.create({
  logo: {alignItems: 'center'},
  spinner: {position: 'absolute', top: LOGO_SIZE + spacing.xxxl},
});
