import type {payments as en} from '../en/payments';

export const payments: typeof en = {
  title: 'Paiement',
  checkoutTitle: 'Paiement sécurisé',
  amountToPay: 'Montant à payer',
  amountToCollect: 'À encaisser auprès de {{name}}',
  amountPaid: '{{amount}} payés',
  countdown: 'Créneau réservé : {{time}}',
  approved: 'Accepté',
  visitCharge: 'Frais de déplacement',
  price: 'Prix',
  paid: 'Payé',
  pay: 'Payer {{amount}}',
  reviewAndPay: 'Vérifier et payer {{amount}}',
  checking: 'Vérification du paiement',
  checkAgain: 'Vérifier à nouveau',
  offline: 'Connectez-vous à Internet pour payer',
  cashHint: 'Vous pouvez aussi payer votre technicien en espèces.',
  viewRequest: 'Voir la demande',
  attempt: {
    failed: {
      title: 'Le paiement a échoué',
      customer:
        'Rien ne vous a été débité. Réessayez avec le même moyen de paiement ou un autre.',
      staff:
        'Rien n’a été débité. Partagez un nouveau lien ou encaissez autrement.',
    },
    authenticating: {
      title: 'En attente de la banque',
      customer:
        'Si vous avez validé le paiement, il apparaîtra ici sous peu. Sinon, payez à nouveau.',
      staff:
        'Le client a commencé à payer et doit encore valider auprès de sa banque.',
    },
    processing: {
      title: 'Paiement en cours de traitement',
      customer:
        'Inutile de payer à nouveau. Nous vous préviendrons dès que votre banque l’aura confirmé.',
      staff:
        'Le client a payé en ligne et la banque doit encore confirmer. Ne l’encaissez pas une seconde fois.',
    },
  },
  expired: {
    title: 'Délai de paiement écoulé',
    message:
      'Le créneau a été libéré pour d’autres clients. Si un paiement nous parvient malgré tout, nous le remboursons intégralement.',
  },
  cancelled: {
    title: 'Rien à payer',
    message:
      'Ce montant n’est plus dû. Si un paiement nous parvient malgré tout, nous le remboursons intégralement.',
  },
  share: {
    action: 'Partager le lien de paiement',
    message:
      '{{firm}} : payez {{amount}} pour {{reference}} en toute sécurité sur {{url}}',
    messageWithDeadline:
      '{{firm}} : payez {{amount}} avant {{time}} pour confirmer la réservation {{reference}} : {{url}}',
  },
  manual: {
    action: 'Encaisser',
    title: 'Comment le client a-t-il payé ?',
    method: {cash: 'Espèces', transfer: 'Virement bancaire'},
    note: 'Enregistrez-le une fois l’argent reçu. Il est inscrit à votre nom et ne peut pas être annulé.',
    confirm: 'Enregistrer {{amount}} reçus',
    recorded: 'Paiement enregistré',
  },
  booked: {
    nothingToPay: 'Rien à payer',
    payOnSite: '{{amount}} à payer sur place',
    nextSteps: 'Et ensuite',
    travel: 'Vous suivez son trajet sur la carte',
    report: 'Vous recevez ses notes et photos',
    customer: {
      title: 'C’est réservé',
      assign: 'Nous vous attribuons un technicien',
    },
    staff: {
      title: 'Réservation confirmée',
      assign: 'Vous l’attribuez à un technicien',
    },
  },
  chargePaid: {
    title: 'Paiement reçu',
    engineerTold: 'Nous avons informé {{name}} de votre paiement',
    receipt: 'Ce paiement figure sur votre reçu',
  },
  history: {
    online: '{{amount}} payés en ligne',
    cash: '{{amount}} payés en espèces',
    transfer: '{{amount}} payés par virement',
    takenBy: 'Encaissé par {{name}}',
    refund: {
      pending: 'Remboursement de {{amount}} en attente',
      succeeded: '{{amount}} remboursés',
      failed: 'Échec du remboursement de {{amount}}',
    },
  },
  refundReason: {
    cancellation: 'Annulation',
    late_payment: 'Payé après annulation',
    duplicate_payment: 'Payé deux fois',
    amount_mismatch: 'Montant incorrect',
    goodwill: 'Accordé par le responsable',
  },
  refund: {
    action: 'Rembourser',
    actionLabel: 'Rembourser le paiement de {{amount}}',
    title: 'Remboursement',
    refunded: 'Déjà remboursé',
    fullyRefunded: 'Ce paiement a été intégralement remboursé.',
    refundable: 'Reste à rembourser',
    amount: 'Montant à rembourser',
    amountHint: 'Saisissez moins pour un remboursement partiel.',
    onlineNote:
      'L’argent est rendu par le même moyen de paiement, et le client est prévenu.',
    manualNote:
      'Ce paiement n’a pas été fait en ligne. Rendez l’argent vous-même, puis marquez-le comme remboursé dans Gestion, sous Remboursements.',
    submit: 'Lancer le remboursement',
    confirmTitle: 'Rembourser {{amount}} ?',
    confirmMessage:
      '{{name}} récupérera ce montant. Cette action est définitive.',
    created: 'Remboursement lancé',
  },
  refunds: {
    title: 'Remboursements',
    emptyTitle: 'Aucun remboursement à traiter',
    emptyMessage:
      'Un remboursement apparaît ici s’il est en cours, a échoué ou doit être fait à la main.',
    state: {
      failed: {
        label: 'Échec',
        hint: 'Le prestataire de paiement l’a refusé. Réessayez ou rendez l’argent vous-même.',
      },
      manual: {
        label: 'À rendre',
        hint: 'Ce paiement n’a pas été fait en ligne : rendez l’argent vous-même.',
      },
      inProgress: {
        label: 'En cours',
        hint: 'En attente du prestataire de paiement. Vous n’avez rien à faire.',
      },
    },
    markRefunded: 'Marquer comme remboursé',
    confirmTitle: 'Avez-vous rendu {{amount}} ?',
    confirmMessage:
      'Vous confirmez que {{name}} a récupéré son argent. Aucun versement n’est effectué.',
    confirmed: 'Marqué comme remboursé',
    retried: 'Remboursement renvoyé au prestataire',
  },
};
