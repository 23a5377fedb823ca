import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, radius, sizes, spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {ToastVariant} from '../../hooks/useToast';
import {FadeInView} from '../ui/FadeInView';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

const ICONS = {
  success: {name: 'checkmark-circle', color: 'accentGreen'},
  info: {name: 'information-circle', color: 'headerAccent'},
  error: {name: 'alert-circle', color: 'accentAmber'},
} as const;

const FOOTER_CLEARANCE = sizes.button + 3 * spacing.md;

export interface ToastProps {
  message: string;
  variant: ToastVariant;
}

export function Toast({message, variant}: ToastProps) {
  const styles = useStyles();
  const tabBarClearance = useSafeAreaInsets().bottom + sizes.tabBar;
  useAnnouncement(message);

  return (
    <KeyboardStickyView
      offset={{opened: tabBarClearance}}
      style={[styles.container, {bottom: tabBarClearance + FOOTER_CLEARANCE}]}>
      <FadeInView role="status" initialScale={0.95} style={styles.toast}>
        <Icon {...ICONS[variant]} />
        <Text variant="label" color="onHeader" style={styles.message}>
          {message}
        </Text>
      </FadeInView>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.headerTile,
      borderRadius: radius.card,
      backgroundColor: colors.header,
    },
    message: {flexShrink: 1},
  }),
);
