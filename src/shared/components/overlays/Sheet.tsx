import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {createStyleHook, radius, spacing} from '../../../theme';
import {CompactTextScope} from '../ui/CompactTextScope';
import {IconButton} from '../ui/IconButton';
import {Text} from '../ui/Text';
import {useSheetModal} from './useSheetModal';

const ANIMATION_CONFIG = {duration: 250};

export interface BaseSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends BaseSheetProps {
  /** Rendered outside the navigator, where navigation hooks are unavailable. */
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({title, isOpen, onClose, children, footer}: SheetProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {modalRef, hasOpened, handleDismiss, handleIndexChange} = useSheetModal(
    isOpen,
    onClose,
  );
  const [footerHeight, setFooterHeight] = useState(0);
  // The library ignores a resize during the opening animation, so a 1 px resize follows it.
  const extraHeight = hasOpened ? 1 : 0;
  const bottomInset = footer ? footerHeight : insets.bottom;

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={
        frame.height - insets.top - spacing.lg + extraHeight
      }
      animationConfigs={ANIMATION_CONFIG}
      // The defaults expose the whole sheet as one slider with an English label.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={styles.dialog}>
        <BottomSheetScrollView stickyHeaderIndices={[0]}>
          <View>
            <SheetHeader title={title} onClose={onClose} />
          </View>
          <View
            style={[
              styles.content,
              {paddingBottom: spacing.lg + bottomInset + extraHeight},
            ]}>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {paddingBottom: spacing.md + insets.bottom},
            ]}>
            <CompactTextScope>{footer}</CompactTextScope>
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

function SheetHeader({title, onClose}: Omit<BaseSheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <CompactTextScope>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </CompactTextScope>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="secondaryText"
        onPress={onClose}
      />
    </View>
  );
}

function SheetBackdrop({style, ...backdropProps}: BottomSheetBackdropProps) {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.backdropContainer]}>
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    backdropContainer: {pointerEvents: 'box-none'},
    backdrop: {backgroundColor: colors.backdrop},
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      marginBottom: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.controlBorder,
      opacity: 0.5,
    },
    dialog: {flex: 1},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      backgroundColor: colors.background,
    },
    title: {flex: 1, paddingVertical: spacing.sm},
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    footer: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
