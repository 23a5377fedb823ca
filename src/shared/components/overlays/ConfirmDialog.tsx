import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {createStyleHook, radius, spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBackHandler} from '../../hooks/useBackHandler';
import type {ConfirmOptions} from '../../hooks/useConfirm';
import {Button} from '../ui/Button';
import {CompactTextScope} from '../ui/CompactTextScope';
import {FadeInView} from '../ui/FadeInView';
import {IconTile} from '../ui/IconTile';
import {Text} from '../ui/Text';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'warning-outline' : 'help-circle-outline',
  onAnswer,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);
  useBackHandler(true, () => onAnswer(false));

  return (
    <FadeInView style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <FadeInView
        role="alertdialog"
        aria-modal
        aria-label={title}
        initialScale={0.95}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        </ScrollView>
        <CompactTextScope>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="tinted"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </CompactTextScope>
      </FadeInView>
    </FadeInView>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    backdrop: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxl,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      maxHeight: '85%',
      gap: spacing.sm,
      padding: spacing.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    content: {
      alignItems: 'center',
      gap: 10,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  }),
);
