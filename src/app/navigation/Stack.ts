import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {StackParamList} from '../../shared/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Each screen renders its own header. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
