import type {navigation as en} from '../en/navigation';

export const navigation: typeof en = {
  tabs: {
    Home: 'Accueil',
    Requests: 'Demandes',
    Contracts: 'Contrats',
    Jobs: 'Interventions',
    Map: 'Carte',
    Manage: 'Gestion',
    Account: 'Compte',
  },
  openingAccount: 'Ouverture de votre compte',
  crash: {
    title: 'Désolé, un problème est survenu',
    message:
      'Vos réservations et brouillons sont conservés. Relancez Coolside pour continuer.',
    restart: 'Relancer Coolside',
  },
};
