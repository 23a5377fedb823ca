import {SignInScreen} from '../../features/auth';
import {BrowserScreen} from '../../features/browser';
import {useLanguage} from '../hooks/useLanguage';
import {Stack, STACK_SCREEN_OPTIONS} from './Stack';

export function SignedOutStack() {
  useLanguage();

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
    </Stack.Navigator>
  );
}
