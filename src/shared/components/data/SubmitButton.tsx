import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {useOfflineStatus} from '../../hooks/useOfflineStatus';
import {Button, type ButtonProps} from '../ui/Button';
import {Text} from '../ui/Text';
import {ErrorNotice} from './ErrorNotice';

interface SubmitButtonProps extends ButtonProps {
  /** The mutation's error, displayed above the button. Retry calls `onPress`. */
  error?: unknown;
  /** Pass null when an adjacent button already displays the message. */
  offlineMessage?: string | null;
}

/** A button whose action needs the server. */
export function SubmitButton({
  error,
  offlineMessage,
  isDisabled,
  style,
  ...buttonProps
}: SubmitButtonProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();

  return (
    <View style={[styles.container, style]}>
      <ErrorNotice
        error={error}
        onRetry={isOffline || isDisabled ? undefined : buttonProps.onPress}
      />
      <Button {...buttonProps} isDisabled={isOffline || isDisabled} />
      {isOffline && offlineMessage !== null && (
        <Text
          variant="caption"
          align="center"
          color={
            buttonProps.variant === 'inverse'
              ? 'onHeaderSecondary'
              : 'secondaryText'
          }>
          {offlineMessage ?? t('common.offline.actionDisabled')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: spacing.sm}});
