import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo, type ComponentProps} from 'react';
import {OverlayProvider} from '../../shared/components';
import type {StackParamList} from '../../shared/navigation';
import {useTheme, type Theme} from '../../theme';
import {useHideSplash} from '../hooks/useHideSplash';

type NavigationRootProps = ComponentProps<
  typeof NavigationContainer<StackParamList>
>;

function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function NavigationRoot({
  children,
  ...containerProps
}: NavigationRootProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useHideSplash();

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      {...containerProps}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}
