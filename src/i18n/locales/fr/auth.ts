import type {auth as en} from '../en/auth';

export const auth: typeof en = {
  appName: 'Coolside',
  signOut: 'Se déconnecter',
  signIn: {
    headline: 'Un pro de la clim\nen une minute.',
    benefits: {
      price: 'Voyez le prix avant de réserver',
      tracking: 'Suivez l’arrivée de votre technicien',
      contracts: 'Contrats et visites au même endroit',
    },
    inProgress: 'Connexion en cours…',
    providerFailed: 'La connexion n’a pas abouti. Veuillez réessayer.',
    offline: 'Une connexion Internet est nécessaire pour continuer.',
    sessionExpired:
      'Votre session a pris fin. Reconnectez-vous pour continuer.',
    deletionRequested:
      'Votre demande de suppression est enregistrée. Pour la retirer, reconnectez-vous avant son traitement.',
  },
  publicPages: {
    help: 'Aide',
    privacy: 'Confidentialité',
  },
  profile: {
    name: 'Nom complet',
    phone: 'Numéro de téléphone',
  },
  profileSetup: {
    title: 'Bienvenue',
    message:
      'Dites-nous qui demander et comment votre technicien peut vous joindre le jour de la visite.',
    privacyNote:
      'Les techniciens ne voient votre numéro que le temps de l’intervention.',
  },
  deletionPending: {
    title: 'Votre compte est en attente de suppression',
    message:
      'Suite à votre demande du {{date}}, {{firmName}} effacera vos nom, numéro, adresses et photos. D’ici là, vous pouvez changer d’avis.',
    withdraw: 'Conserver mon compte',
    withdrawn: 'Demande de suppression retirée',
  },
};
