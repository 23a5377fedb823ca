import type {errors as en} from '../en/errors';

export const errors: typeof en = {
  network: 'Connexion impossible. Vérifiez votre réseau et réessayez.',
  timeout: 'Cela prend trop de temps. Veuillez réessayer.',
  unexpected: 'Un problème est survenu. Veuillez réessayer.',
};
