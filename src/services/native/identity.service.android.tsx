import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import {StyleSheet} from 'react-native';
import {sizes} from '../../theme';
import type {
  IdentityCredential,
  IdentityService,
  SignInButtonProps,
} from '../platform';
import {getBuildSetting} from './buildSettings.service';

export function createIdentityService(): IdentityService {
  GoogleSignin.configure({
    webClientId: getBuildSetting('GOOGLE_WEB_CLIENT_ID'),
  });
  return {
    SignInButton: GoogleSignInButton,
    signOut: async () => {
      await GoogleSignin.signOut();
    },
    requestAppleAuthorizationCode: async () => null,
  };
}

function GoogleSignInButton({onCredential, onError}: SignInButtonProps) {
  const handlePress = () =>
    requestCredential().then(
      credential => credential && onCredential(credential),
      (error: unknown) => {
        const isRepeatedPress =
          isErrorWithCode(error) && error.code === statusCodes.IN_PROGRESS;
        if (!isRepeatedPress) {
          onError(error);
        }
      },
    );

  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      style={styles.button}
      onPress={handlePress}
    />
  );
}

async function requestCredential(): Promise<IdentityCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  const {idToken, user} = response.data;
  if (!idToken) {
    throw new Error(
      'Google Sign-In returned no idToken: check GOOGLE_WEB_CLIENT_ID',
    );
  }
  return {identityToken: idToken, name: user.name ?? undefined};
}

const styles = StyleSheet.create({
  button: {width: '100%', height: sizes.button},
});
