import type {requests as en} from '../en/requests';

export const requests: typeof en = {
  list: {
    all: {
      label: 'Toutes',
      emptyTitle: 'Aucune demande',
      emptyMessage:
        'Réservez un dépannage ou un entretien, puis suivez-le ici.',
    },
    active: {
      label: 'En cours',
      emptyTitle: 'Aucune visite prévue',
      emptyMessage: 'Réservez dès qu’un appareil en a besoin.',
    },
    past: {
      label: 'Passées',
      emptyTitle: 'Aucune visite passée',
      emptyMessage:
        'Les interventions terminées restent ici, avec leurs notes et leurs reçus.',
    },
  },
  card: {
    reviewCharge: 'Voir le supplément',
    track: 'Suivre {{name}}',
    refunded: 'Remboursée le {{date}}',
    refundPending: 'Remboursement en attente',
  },
  detail: {
    title: 'Demande',
    visit: 'Visite',
    problem: 'Problème',
    progress: 'Avancement',
    engineer: 'Technicien',
    yourEngineer: 'Technicien',
    callOffice: 'Nous appeler',
    callPerson: 'Appeler {{name}}',
    collect: 'Encaisser {{amount}}',
    assign: 'Attribuer à un technicien',
    reassign: 'Réattribuer',
    receipt: 'Reçu',
    bookAgain: 'Réserver',
    offline: 'Connectez-vous à Internet pour modifier cette visite',
  },
  customerHeading: {
    pending_payment: {
      title: 'Payez pour confirmer la visite',
      message: 'Sans paiement à temps, le créneau sera libéré.',
    },
    pending: {
      title: 'Nous cherchons votre technicien',
      message: 'Votre visite est confirmée. Nous vous dirons qui viendra.',
    },
    assigned: {
      title: '{{name}} viendra chez vous',
      message: 'Vous pourrez suivre son trajet sur la carte dès son départ.',
    },
    overdue: {
      title: 'Désolés pour ce retard',
      message: 'Appelez-nous pour un autre créneau, ou annulez sans frais.',
    },
    in_progress: {
      title: '{{name}} intervient chez vous',
      message: 'Les pièces sont en supplément, uniquement avec votre accord.',
    },
    cancelled: {
      payment_timeout: {
        title: 'Cette demande a expiré',
        message:
          'Faute de paiement à temps, son créneau a été libéré. Réservez à nouveau avec les mêmes informations.',
      },
      customer: {
        title: 'Vous avez annulé cette demande',
        message: 'Vous pouvez réserver à nouveau quand vous voulez.',
      },
      office: {
        title: 'Nous avons annulé cette demande',
        message: 'Vous pouvez réserver à une autre date.',
      },
    },
  },
  officeHeading: {
    pending_payment: {
      title: 'Pas encore payée',
      message:
        'Partagez le lien de paiement, ou enregistrez des espèces ou un virement.',
    },
    pending: {
      title: 'Technicien à choisir',
      message: 'La visite est confirmée et personne n’en est encore chargé.',
    },
    assigned: {
      title: '{{name}} s’en charge',
      message: 'Le trajet apparaîtra sur la carte dès son départ.',
    },
    overdue: {
      title: 'Cette visite est en retard',
      message: 'Appelez le client pour convenir d’un autre créneau.',
    },
    in_progress: {
      title: '{{name}} est sur place',
      message: 'Les notes et les photos apparaîtront ici à la fin.',
    },
    cancelled: {
      payment_timeout: {
        title: 'Cette demande a expiré',
        message: 'Faute de paiement à temps, son créneau a été libéré.',
      },
      customer: {
        title: 'Le client a annulé',
        message: 'Le créneau a été libéré.',
      },
      office: {
        title: 'Le bureau a annulé',
        message: 'Le créneau a été libéré.',
      },
    },
  },
  timeline: {
    pending_payment: 'Demandée',
    pending: 'Réservée',
    paid: 'Payée',
    assigned: 'Attribuée',
    on_the_way: 'En route',
    in_progress: 'En cours',
    completed: 'Terminée',
    cancelled: 'Annulée',
    expired: 'Non payée',
    rescheduled: 'Déplacée',
    reassigned: 'Nouveau technicien',
  },
  outcome: {
    follow_up_required: {
      customer: 'Une autre visite est nécessaire',
      office: 'Le travail n’est pas terminé',
    },
    no_access: {
      customer: 'Nous n’avons pas pu entrer',
      office: 'Le technicien n’a pas pu entrer',
    },
    customer_cancelled: {
      customer: 'Vous avez décommandé sur place',
      office: 'Le client a décommandé sur place',
    },
  },
  followUp: {
    needed: {
      customer: 'Nous vous contacterons pour une visite de suivi gratuite.',
      office: 'Réservez une visite de suivi gratuite, ou classez sans suite.',
    },
    booked: 'Une visite de suivi gratuite est réservée.',
    notPlanned: 'Aucune visite de suivi n’est prévue.',
    book: 'Réserver un suivi',
    free: 'Une nouvelle visite sans frais',
    open: 'Voir la visite de suivi',
    openOriginal: 'Voir la visite précédente',
    dismiss: 'Classer sans suite',
    dismissTitle: 'Classer sans suite ?',
    dismissMessage:
      'Cette intervention quitte le planning et aucune autre visite n’est réservée.',
    dismissed: 'Suivi classé sans suite',
  },
  report: {
    workDone: 'Travail effectué',
    notes: 'Notes du technicien',
    before: 'Avant',
    after: 'Après',
  },
  rating: {
    question: 'Votre avis sur {{name}} ?',
    questionWithoutName: 'Votre avis sur cette visite ?',
    comment: 'Commentaire',
    commentPlaceholder: 'Ce qui vous a plu, ce qui est à améliorer',
    send: 'Envoyer mon avis',
    thanks: 'Merci pour votre avis',
    fromCustomer: 'Avis du client',
  },
  reschedule: {
    action: 'Déplacer',
    title: 'Choisir un autre créneau',
    confirm: 'Confirmer le créneau',
    success: 'Nouveau créneau : {{slot}}',
    tooLate: 'Pour déplacer cette visite, appelez-nous.',
  },
  cancel: {
    action: 'Annuler la demande',
    keep: 'Garder la demande',
    title: 'Annuler cette demande ?',
    withRefund:
      'La visite ({{slot}}) n’aura pas lieu et la somme de {{amount}} sera intégralement remboursée.',
    withoutRefund:
      'La visite ({{slot}}) n’aura pas lieu. Il n’y a rien à rembourser.',
    success: 'Demande annulée',
  },
};
