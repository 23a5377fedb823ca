import {useState} from 'react';
import {useSession} from '../../features/auth';
import {AccountProvider} from '../providers/AccountProvider';
import {createLinkingOptions} from './linking';
import {NavigationRoot} from './NavigationRoot';
import {SignedInStack} from './SignedInStack';
import {SignedOutStack} from './SignedOutStack';

export function RootNavigator() {
  const {session} = useSession();
  const [linking] = useState(createLinkingOptions);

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
