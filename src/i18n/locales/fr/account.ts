import type {account as en} from '../en/account';

export const account: typeof en = {
  editProfile: 'Modifier le profil',
  profileSaved: 'Profil enregistré',
  customerSince: 'Client depuis {{date}}',
  emailNote: 'Votre e-mail provient du compte utilisé pour vous connecter.',
  callFirm: 'Appeler {{firmName}}',
  version: 'Coolside {{version}}',
  language: 'Langue',
  signOut: {
    title: 'Se déconnecter ?',
    message:
      'Ce téléphone n’affichera plus vos notifications et vos brouillons non envoyés seront supprimés.',
  },
  deletion: {
    action: 'Faire supprimer mes données',
    title: 'Supprimer votre compte et vos données ?',
    customerMessage:
      'Votre session se ferme tout de suite. Sous 30 jours, nous effaçons vos nom, numéro, adresses et photos, annulons et remboursons vos visites à venir et résilions vos contrats.',
    staffMessage:
      'Votre session se ferme tout de suite. Sous 30 jours, nous effaçons vos nom, numéro et e-mail. Vos interventions sont conservées, sans votre nom.',
    confirm: 'Demander la suppression',
    keep: 'Conserver mon compte',
  },
  queue: {
    title: 'Demandes de suppression',
    emptyTitle: 'Aucune demande de suppression',
    emptyMessage:
      'Les demandes faites dans l’application arrivent ici. Pour une demande par téléphone ou e-mail, passez par la fiche du client.',
    findCustomer: 'Rechercher un client',
    unnamed: 'Compte sans nom',
    requestedOn: 'Demande du {{date}}',
    cancelledVisits_one: '{{count}} visite à venir sera annulée et remboursée.',
    cancelledVisits_other:
      '{{count}} visites à venir seront annulées et remboursées.',
    cancelledContracts_one: '{{count}} contrat prendra fin.',
    cancelledContracts_other: '{{count}} contrats prendront fin.',
    withdrawnCharges: '{{amount}} de frais impayés seront abandonnés.',
    blocked_one:
      '{{count}} demande est à payer, en route ou en cours. Vous pourrez effacer le compte une fois celle-ci close.',
    blocked_other:
      '{{count}} demandes sont à payer, en route ou en cours. Vous pourrez effacer le compte une fois celles-ci closes.',
  },
  erase: {
    action: 'Effacer',
    title: 'Effacer le compte de {{name}} ?',
    message:
      'Ses nom, coordonnées, adresses, notes et photos sont effacés définitivement. Les paiements sont conservés de façon anonyme.',
    confirm: 'Effacer le compte',
    done: 'Compte effacé',
  },
  withdraw: {
    action: 'Retirer',
    title: 'Retirer cette demande ?',
    message:
      'À faire seulement si {{name}} a demandé à conserver son compte. Rien ne sera effacé.',
    confirm: 'Retirer la demande',
  },
};
