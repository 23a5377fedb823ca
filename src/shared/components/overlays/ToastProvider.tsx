import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, radius, spacing} from '../../../theme';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ToastContext, type ToastVariant} from '../../hooks/useToast';
import {FadeInView} from '../ui/FadeInView';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

const VARIANTS = {
  success: {icon: 'checkmark-circle', color: 'accentGreen', durationMs: 3500},
  info: {icon: 'information-circle', color: 'headerAccent', durationMs: 5000},
  error: {icon: 'alert-circle', color: 'accentAmber', durationMs: 6000},
} as const;

// Clears a tab bar plus a footer with one button.
const BOTTOM_OFFSET = 144;

interface ToastProps {
  message: string;
  variant: ToastVariant;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({children}: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback(
    (message: string, variant: ToastVariant = 'success') =>
      setToast({message, variant}),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(null),
      VARIANTS[toast.variant].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

function Toast({message, variant}: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {icon, color} = VARIANTS[variant];
  useAnnouncement(message);

  return (
    <View style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <FadeInView role="status" initialScale={0.95} style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="label" color="onHeader" style={styles.message}>
          {message}
        </Text>
      </FadeInView>
    </View>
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
