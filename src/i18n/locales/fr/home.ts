import type {home as en} from '../en/home';

export const home: typeof en = {
  greeting: {
    welcome: 'Bienvenue',
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
  },
  activeRequests: 'Demandes en cours',
  noActiveRequests: 'Aucune demande en cours',
  noActiveRequestsHint: 'Réservez une visite et suivez-la ici.',
  pricePerUnit: '{{price}} / unité',
  manageProperties: 'Gérer',
  linkAccount: 'Réservé par téléphone ? Saisir le code',
};
