import {appleAuth} from '@invertase/react-native-apple-authentication';
import {render, screen, userEvent} from '@testing-library/react-native';
import {createIdentityService} from '../../../src/services/native/identity.service.ios';

jest.mock('@invertase/react-native-apple-authentication', () => {
  const {Button} = require('react-native');
  const AppleButton = ({onPress}) => (
    <Button title="Sign in with Apple" onPress={onPress} />
  );
  return {
    AppleButton: Object.assign(AppleButton, {Style: {}, Type: {}}),
    appleAuth: {
      performRequest: jest.fn(),
      Error: {CANCELED: '1001'},
      Operation: {LOGIN: 1},
      Scope: {EMAIL: 0, FULL_NAME: 1},
    },
  };
});

const performRequest = jest.mocked(appleAuth.performRequest);

async function pressSignIn() {
  const {SignInButton} = createIdentityService();
  const callbacks = {onCredential: jest.fn(), onError: jest.fn()};
  render(<SignInButton {...callbacks} />);
  await userEvent.press(
    screen.getByRole('button', {name: 'Sign in with Apple'}),
  );
  return callbacks;
}

it('passes the token, raw nonce and full name after the first authorization', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'raw-nonce',
    fullName: {givenName: 'Meera', familyName: 'Rao'},
  });

  const {onCredential} = await pressSignIn();

  expect(onCredential).toHaveBeenCalledWith({
    identityToken: 'token',
    nonce: 'raw-nonce',
    name: 'Meera Rao',
  });
});

it('omits the name when Apple withholds it', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'raw-nonce',
    fullName: {givenName: null, familyName: null},
  });

  const {onCredential} = await pressSignIn();

  expect(onCredential).toHaveBeenCalledWith({
    identityToken: 'token',
    nonce: 'raw-nonce',
  });
});

it('calls neither callback when the user cancels', async () => {
  performRequest.mockRejectedValue({code: '1001'});

  const {onCredential, onError} = await pressSignIn();

  expect(onCredential).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

it('reports an error when the authorization fails', async () => {
  performRequest.mockRejectedValue({code: '1004'});

  const {onError} = await pressSignIn();

  expect(onError).toHaveBeenCalledWith({code: '1004'});
});

it('reports an error when the response has no identity token', async () => {
  performRequest.mockResolvedValue({identityToken: null});

  const {onError} = await pressSignIn();

  expect(onError).toHaveBeenCalledWith(
    new Error('Sign in with Apple returned no identityToken'),
  );
});

it('returns a fresh authorization code for account deletion', async () => {
  performRequest.mockResolvedValue({authorizationCode: 'code'});

  expect(await createIdentityService().requestAppleAuthorizationCode()).toBe(
    'code',
  );
});

it('returns no authorization code when the prompt is cancelled', async () => {
  performRequest.mockRejectedValue({code: '1001'});

  expect(
    await createIdentityService().requestAppleAuthorizationCode(),
  ).toBeNull();
});
