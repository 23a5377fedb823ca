import {
  AppleButton,
  appleAuth,
} from '@invertase/react-native-apple-authentication';
import {StyleSheet} from 'react-native';
import {radius, sizes} from '../../theme';
import type {
  IdentityCredential,
  IdentityService,
  SignInButtonProps,
} from '../platform';

export function createIdentityService(): IdentityService {
  return {
    SignInButton: AppleSignInButton,
    // Sign in with Apple keeps no session in the app.
    signOut: async () => {},
    requestAppleAuthorizationCode: () =>
      appleAuth
        .performRequest({requestedOperation: appleAuth.Operation.LOGIN})
        .then(
          response => response.authorizationCode,
          () => null,
        ),
  };
}

function AppleSignInButton({onCredential, onError}: SignInButtonProps) {
  const handlePress = () =>
    requestCredential().then(onCredential, (error: {code?: string}) => {
      if (error.code !== appleAuth.Error.CANCELED) {
        onError(error);
      }
    });

  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radius.control}
      style={styles.button}
      onPress={handlePress}
    />
  );
}

async function requestCredential(): Promise<IdentityCredential> {
  const {identityToken, nonce, fullName} = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    // The library's guide requires FULL_NAME first; otherwise the name can be missing.
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  if (!identityToken) {
    throw new Error('Sign in with Apple returned no identityToken');
  }
  const name = [fullName?.givenName, fullName?.familyName]
    .filter(Boolean)
    .join(' ');
  return {identityToken, nonce, name: name || undefined};
}

const styles = StyleSheet.create({
  button: {width: '100%', height: sizes.button},
});
