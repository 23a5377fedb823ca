import axios from 'axios';
import type {
  IdentityCredential,
  IdentityService,
  SignInButtonProps,
} from '../../src/services/platform';
import {TestLoginPicker} from './TestLoginPicker';

export function createTestIdentityService(apiBaseUrl: string): IdentityService {
  function SignInButton({onCredential, onError}: SignInButtonProps) {
    const handleSelect = (subject: string) =>
      axios
        .post<IdentityCredential>(`${apiBaseUrl}/dev/identity-tokens`, {
          subject,
        })
        .then(response => onCredential(response.data), onError);
    return <TestLoginPicker onSelect={handleSelect} />;
  }

  return {
    SignInButton,
    signOut: async () => {},
    requestAppleAuthorizationCode: async () => null,
  };
}
