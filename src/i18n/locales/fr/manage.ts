import type {manage as en} from '../en/manage';

export const manage: typeof en = {
  period: '7 derniers jours',
  customers: 'Clients',
  groups: {
    firm: 'Services et personnel',
    customers: 'Relation client',
    money: 'Finances',
  },
  badges: {
    endingContractCount: '{{count}} à renouveler',
    deletionRequestCount: '{{count}}',
    refundToReviewCount: '{{count}} à traiter',
    unpaidChargeCount: '{{count}}',
  },
  setup: {
    title: 'Préparez les réservations',
    progress: '{{current}} sur {{total}}',
    hasServiceTypes: {
      title: 'Ajoutez un service',
      hint: 'Ce que vos clients réservent, et son prix',
    },
    hasSlots: {
      title: 'Définissez vos horaires',
      hint: 'Les créneaux proposés chaque semaine',
    },
    hasEngineers: {
      title: 'Ajoutez un technicien',
      hint: 'Après sa première connexion, attribuez-lui le rôle',
    },
  },
};
