import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, spacing} from '../../../theme';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {OfflineBanner} from '../data/OfflineBanner';
import {CompactTextScope} from '../ui/CompactTextScope';
import {BottomInsetContext} from './BottomInsetContext';
import {FocusedStatusBar} from './FocusedStatusBar';

// Space below the caret for the rest of the field and its error message.
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  banner?: ReactNode;
  /** Fixed above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  /** Pass false when the content scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  /** The space kept between the caret and the footer or keyboard. */
  focusedFieldMargin?: number;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  banner,
  footer,
  isScrollable = true,
  focusedFieldMargin = FOCUSED_FIELD_MARGIN,
  onRefresh,
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar already covers the bottom safe area.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={styles.screen}>
      <CompactTextScope>
        {header ? (
          <>
            {header}
            <OfflineBanner />
          </>
        ) : (
          <FocusedStatusBar />
        )}
        {banner}
      </CompactTextScope>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + focusedFieldMargin}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: spacing.lg + contentInset},
            contentStyle,
          ]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.body, {paddingBottom: contentInset}, contentStyle]}>
          <BottomInsetContext value={contentInset}>
            {children}
          </BottomInsetContext>
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{opened: tabBarHeight ?? insets.bottom}}
          style={[styles.footer, {paddingBottom: bottomInset}]}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}>
            <CompactTextScope>{footer}</CompactTextScope>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
    footer: {
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    footerContent: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  }),
);
