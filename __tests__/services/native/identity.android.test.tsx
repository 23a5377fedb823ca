import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {render, screen, userEvent} from '@testing-library/react-native';
import Config from 'react-native-config';
import {createIdentityService} from '../../../src/services/native/identity.service.android';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => {
  const {Button} = require('react-native');
  const GoogleSigninButton = ({onPress}) => (
    <Button title="Sign in with Google" onPress={onPress} />
  );
  return {
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(),
      signIn: jest.fn(),
      signOut: jest.fn(),
    },
    GoogleSigninButton: Object.assign(GoogleSigninButton, {Size: {}}),
    isErrorWithCode: error => 'code' in error,
    statusCodes: {IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  };
});

const {configure, hasPlayServices, signIn, signOut} = jest.mocked(GoogleSignin);

async function pressSignIn() {
  const {SignInButton} = createIdentityService();
  const callbacks = {onCredential: jest.fn(), onError: jest.fn()};
  render(<SignInButton {...callbacks} />);
  await userEvent.press(
    screen.getByRole('button', {name: 'Sign in with Google'}),
  );
  return callbacks;
}

beforeEach(() => {
  Config.GOOGLE_WEB_CLIENT_ID = 'web-client';
});

it('configures Google Sign-In with the web client ID of the build', () => {
  createIdentityService();

  expect(configure).toHaveBeenLastCalledWith({webClientId: 'web-client'});
});

it('names the setting when the web client ID is empty', () => {
  Config.GOOGLE_WEB_CLIENT_ID = '';

  expect(createIdentityService).toThrow('GOOGLE_WEB_CLIENT_ID is empty');
});

it('passes the token and name when sign-in succeeds', async () => {
  signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'token', user: {name: 'Meera Rao'}},
  });

  const {onCredential} = await pressSignIn();

  expect(onCredential).toHaveBeenCalledWith({
    identityToken: 'token',
    name: 'Meera Rao',
  });
});

it('calls neither callback when the user cancels', async () => {
  signIn.mockResolvedValue({type: 'cancelled', data: null});

  const {onCredential, onError} = await pressSignIn();

  expect(onCredential).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

it('ignores a press while a sign-in is in progress', async () => {
  signIn.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

  const {onError} = await pressSignIn();

  expect(onError).not.toHaveBeenCalled();
});

it('reports an error when Play services are unavailable', async () => {
  hasPlayServices.mockRejectedValueOnce({code: 'PLAY_SERVICES_NOT_AVAILABLE'});

  const {onError} = await pressSignIn();

  expect(onError).toHaveBeenCalledWith({code: 'PLAY_SERVICES_NOT_AVAILABLE'});
});

it('reports an error when the response has no ID token', async () => {
  signIn.mockResolvedValue({type: 'success', data: {idToken: null, user: {}}});

  const {onError} = await pressSignIn();

  expect(onError).toHaveBeenCalledWith(
    new Error('Google Sign-In returned no idToken: check GOOGLE_WEB_CLIENT_ID'),
  );
});

it('ends the Google session on sign-out', async () => {
  await createIdentityService().signOut();

  expect(signOut).toHaveBeenCalledTimes(1);
});
