import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useTheme} from '../../../theme';

interface FocusedStatusBarProps {
  /** Forces light content, for a dark background in the light theme. */
  isLight?: boolean;
}

// Covered screens stay mounted, so only the focused one may set the style.
export function FocusedStatusBar({isLight = false}: FocusedStatusBarProps) {
  const isFocused = useIsFocused();
  const {isDark} = useTheme();

  return isFocused ? (
    <StatusBar
      barStyle={isLight || isDark ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
