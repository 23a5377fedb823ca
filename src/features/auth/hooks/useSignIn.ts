import {useMutation} from '@tanstack/react-query';
import {i18n, resolveLanguage} from '../../../i18n';
import {createSession} from '../../../services/api';
import type {IdentityCredential} from '../../../services/platform';
import {useSession} from '../session/SessionProvider';

export function useSignIn() {
  const {startSession} = useSession();

  return useMutation({
    async mutationFn({identityToken, nonce, name}: IdentityCredential) {
      const locale = resolveLanguage(i18n.language);
      const {data} = await createSession({
        body: {identityToken, nonce, locale},
      });
      await startSession({
        token: data.token,
        userId: data.user.id,
        suggestedName: name,
      });
    },
  });
}
