import type {ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useTheme} from '../../theme';
import {useHideSplash} from '../hooks/useHideSplash';

interface StandaloneLayoutProps {
  background?: 'background' | 'header';
  children: ReactNode;
}

/** The layout of a screen outside the navigator, where `Screen` has no navigation context. */
export function StandaloneLayout({
  background = 'background',
  children,
}: StandaloneLayoutProps) {
  const {colors, isDark} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  useHideSplash();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors[background],
          paddingTop: top,
          paddingBottom: bottom,
        },
      ]}>
      <StatusBar
        barStyle={
          isDark || background === 'header' ? 'light-content' : 'dark-content'
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
});
