import type {LinkingOptions} from '@react-navigation/native';
import {useSession} from '../../features/auth';
import type {StackParamList} from '../../shared/navigation';
import {AccountProvider} from '../providers/AccountProvider';
import {NavigationRoot} from './NavigationRoot';
import {SignedInStack} from './SignedInStack';
import {SignedOutStack} from './SignedOutStack';

interface RootNavigatorProps {
  linking: LinkingOptions<StackParamList>;
}

export function RootNavigator({linking}: RootNavigatorProps) {
  const {session} = useSession();

  if (session === null) {
    return (
      <NavigationRoot>
        <SignedOutStack />
      </NavigationRoot>
    );
  }

  return (
    <AccountProvider session={session}>
      <NavigationRoot linking={linking}>
        <SignedInStack />
      </NavigationRoot>
    </AccountProvider>
  );
}
