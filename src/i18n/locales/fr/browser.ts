import type {browser as en} from '../en/browser';

export const browser: typeof en = {
  share: 'Partager',
  errorTitle: 'Impossible de charger la page',
  errorMessage: 'Vérifiez votre connexion et réessayez.',
};
