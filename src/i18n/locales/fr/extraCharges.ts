import type {extraCharges as en} from '../en/extraCharges';

export const extraCharges: typeof en = {
  title: 'Supplément',
  payOnSite: 'Paiement sur place',
  partsAndLabour: 'Pièces et main-d’œuvre',
  approvalNeeded: '{{name}} attend votre accord',
  approveAndPay: 'Accepter et payer {{amount}}',
  toPay: 'À payer',
  toCollect: 'À encaisser',
  visitPaid: 'La visite ({{amount}}) est déjà payée',
  otherCharges_one: '{{count}} autre montant suit celui-ci',
  otherCharges_other: '{{count}} autres montants suivent celui-ci',
  status: {
    proposed: 'Accord attendu',
    approved: 'Accepté, à payer',
    paid: 'Payé',
    declined: 'Refusé',
    withdrawn: 'Retiré',
  },
  decline: {
    action: 'Refuser',
    title: 'Refuser ce supplément ?',
    message:
      '{{name}} ne fera pas ces travaux, et vous ne paierez pas {{amount}}.',
    done: 'Supplément refusé',
  },
  withdraw: {
    action: 'Retirer',
    title: 'Retirer ce montant ?',
    message:
      'Le client ne devra plus {{amount}}, et son lien de paiement cessera de fonctionner.',
    done: 'Montant retiré',
  },
  propose: {
    action: 'Ajouter pièces ou main-d’œuvre',
    item: 'Ligne {{number}}',
    removeItem: 'Retirer la ligne {{number}}',
    addItem: 'Ajouter une ligne',
    label: 'Pièce ou main-d’œuvre',
    labelPlaceholder: 'Par exemple, tuyau, 3 m',
    unitPrice: 'Prix unitaire',
    quantity: 'Quantité',
    note: 'Pourquoi c’est nécessaire',
    notePlaceholder: 'Expliquez au client ce que vous avez constaté',
    appUser: {
      hint: 'Le client accepte ou refuse dans son application, et vous le savez aussitôt.',
      submit: 'Demander l’accord',
      done: 'Demande d’accord envoyée',
    },
    caller: {
      hint: 'Ce client n’utilise pas l’application : son paiement vaut accord. Encaissez ensuite, ou partagez le lien.',
      submit: 'Ajouter le supplément',
      done: 'Supplément ajouté',
    },
  },
  unpaid: {
    title: 'Montants impayés',
    emptyTitle: 'Plus rien à encaisser',
    emptyMessage:
      'Les suppléments et les visites payables sur place figurent ici jusqu’à leur paiement.',
  },
};
