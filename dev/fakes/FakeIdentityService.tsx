import {Button} from 'react-native';
import type {
  IdentityCredential,
  IdentityService,
  SignInButtonProps,
} from '../../src/services/platform';

export class FakeIdentityService implements IdentityService {
  /** The outcome of pressing the "Sign in" button. */
  signInResult: IdentityCredential | Error = {identityToken: 'customer'};
  appleAuthorizationCode: string | null = null;
  signOutCount = 0;

  SignInButton = ({onCredential, onError}: SignInButtonProps) => {
    const handlePress = () =>
      this.signInResult instanceof Error
        ? onError(this.signInResult)
        : onCredential(this.signInResult);
    return <Button title="Sign in" onPress={handlePress} />;
  };

  signOut = async () => {
    this.signOutCount += 1;
  };

  requestAppleAuthorizationCode = async () => this.appleAuthorizationCode;
}
