import type {booking as en} from '../en/booking';

export const booking: typeof en = {
  title: 'Nouvelle demande',
  forCaller: 'Pour {{name}}',
  selection: {
    heading: 'Que faut-il examiner ?',
    changeProperty: 'Changer d’adresse',
    noUnits: 'Ajoutez l’appareil à examiner. Vous ne le ferez qu’une fois.',
    service: 'Service',
    noServicesTitle: 'Aucun service à réserver',
    officeNoServicesMessage:
      'Un responsable doit ajouter un service avant toute réservation.',
    noServicesMessage:
      'La réservation n’est pas disponible dans l’application pour le moment. Réessayez plus tard ou appelez le bureau.',
    draftRestored: 'Nous avons gardé votre brouillon.',
    startOver: 'Recommencer',
    startOverTitle: 'Recommencer ?',
    startOverMessage:
      'La description, les photos et les choix de ce brouillon seront effacés.',
  },
  contract: {
    covered_one: 'Un contrat couvre cet appareil',
    covered_other: 'Un contrat couvre ces appareils',
    coveredMessage:
      'L’entretien est inclus. Pour le reste, vous pouvez éviter les frais de déplacement à l’étape 3.',
    view: 'Voir',
    use: 'Utiliser une visite sous contrat',
    useHint_one: 'Sans frais de déplacement. Utilise la dernière visite.',
    useHint_other:
      'Sans frais de déplacement. Utilise 1 des {{count}} visites restantes.',
  },
  problem: {
    heading: 'Décrivez le problème',
    description: 'Description du problème',
    placeholder: 'Qu’avez-vous remarqué, et depuis quand ?',
    minLength: 'Au moins {{min}} caractères',
    photos: 'Photos',
    photosHint: 'Les photos aident le technicien à apporter les bonnes pièces.',
    photosExpired: 'Vos photos avaient expiré : nous les renvoyons',
  },
  symptoms: {
    notCooling: {
      label: 'Ne refroidit pas',
      sentence: 'Le climatiseur fonctionne mais ne refroidit pas.',
    },
    leaking: {
      label: 'Fuite d’eau',
      sentence: 'Le climatiseur perd de l’eau.',
    },
    noisy: {
      label: 'Bruyant',
      sentence: 'Le climatiseur fait un bruit inhabituel.',
    },
    badSmell: {
      label: 'Mauvaise odeur',
      sentence: 'Le climatiseur dégage une mauvaise odeur.',
    },
    noPower: {
      label: 'Ne s’allume pas',
      sentence: 'Le climatiseur ne s’allume pas.',
    },
    noFault: {
      label: 'Aucune panne',
      sentence: 'Il n’y a pas de panne, c’est une intervention prévue.',
    },
  },
  schedule: {
    heading: 'Quand pouvons-nous venir ?',
    change: 'Modifier',
    chooseSlot: 'Choisissez un créneau',
    partsNote: 'Les pièces sont en supplément, uniquement avec votre accord',
    officePartsNote:
      'Les pièces sont en supplément, uniquement avec l’accord du client',
    refundNote:
      'Remboursement intégral tant que le technicien n’est pas en route',
    confirmAndPay: 'Confirmer et payer',
    confirm: 'Confirmer la réservation',
    offline: 'Connectez-vous à Internet pour réserver',
  },
  payment: {
    title: 'Comment le client paiera-t-il ?',
    link: 'Lien de paiement',
    linkHint:
      'Vous le partagez ensuite. Le créneau est réservé le temps de payer.',
    onSiteHint: 'Réservé maintenant, réglé auprès du technicien.',
  },
  quote: {
    chooseUnits: 'Choisissez les appareils pour voir le prix',
    chooseService: 'Choisissez un service pour voir le prix',
    offline: 'Le prix s’affichera au retour de la connexion',
    failed: 'Impossible de charger le prix',
    visitCharge: 'Dont {{amount}} de déplacement',
  },
  alreadyBooked: {
    heading: 'Votre demande a bien été reçue',
    message:
      'La confirmation n’est pas arrivée sur ce téléphone, mais la demande est enregistrée. Elle n’a été réservée qu’une fois, sans les modifications ultérieures.',
    pay: 'Passer au paiement',
    view: 'Voir la demande',
    startNew: 'Faire une nouvelle demande',
  },
};
