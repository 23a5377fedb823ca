import type {staff as en} from '../en/staff';

export const staff: typeof en = {
  roles: {
    customer: {
      name: 'Client',
      description: 'Sans accès aux outils de l’équipe',
    },
    engineer: {
      name: 'Technicien',
      description: 'Réalise ses interventions',
    },
    dispatcher: {
      name: 'Répartiteur',
      description: 'Réserve et attribue les interventions',
    },
    manager: {
      name: 'Responsable',
      description: 'Gère aussi prix, rôles et remboursements',
    },
  },
  list: {
    title: 'Rôles du personnel',
    search: 'Nom, e-mail ou téléphone',
    hint: 'Pour ajouter une personne, demandez-lui de se connecter une fois à l’application, puis recherchez-la ici.',
    noResults:
      'Une personne apparaît ici après s’être connectée à l’application.',
    unnamed: 'Pas encore de nom',
    noEmail: 'Aucun e-mail vérifié',
  },
  editor: {
    verified:
      'Vérifié à la connexion. Contrôlez-le, car chacun peut saisir n’importe quel nom.',
    unverified:
      'Chacun peut saisir n’importe quel nom. Confirmez avec la personne que ce compte est le sien.',
    ownRole:
      'Vous perdrez aussitôt les outils de responsable. Seul un autre responsable pourra vous les rendre.',
    openJobs: 'Voir ses interventions ouvertes',
    save: 'Changer le rôle',
    saved: 'Rôle modifié',
  },
  timeOff: {
    title: 'Absences',
    add: 'Ajouter une absence',
    added: 'Absence ajoutée',
    emptyTitle: 'Tout le monde travaille',
    emptyMessage:
      'Ajoutez un arrêt maladie ou un congé pour ne rien attribuer à une personne absente.',
    noEngineersTitle: 'Pas encore de technicien',
    noEngineersMessage:
      'Un responsable ajoute les techniciens dans Rôles du personnel.',
    current: 'En cours',
    upcoming: 'À venir',
    toReassign: 'À réattribuer',
    dayCount_one: '{{count}} jour',
    dayCount_other: '{{count}} jours',
    firstDayHint: 'Pour changer, touchez le premier jour.',
    lastDayHint: 'Pour plusieurs jours, touchez le dernier.',
    tooManyDays: 'Ajoutez au plus {{max}} jours à la fois.',
    explanation:
      'Aucune nouvelle intervention ne lui sera attribuée ces jours-là. Celles déjà prévues seront signalées pour réattribution.',
    noJobs: 'Aucune intervention',
    openJobs_one: '{{count}} intervention à réattribuer',
    openJobs_other: '{{count}} interventions à réattribuer',
    reassign: 'Réattribuer',
  },
  capacity: {
    offerTitle: 'Accepter moins de réservations ?',
    offerMessage:
      'Chaque créneau ouvert acceptera une réservation de moins tant que {{name}} ne travaille pas. Les réservations existantes sont conservées.',
    reduce: 'Réduire la capacité',
    keep: 'Garder la capacité',
    reduced: 'Capacité réduite',
  },
  removal: {
    action: 'Retirer l’absence : {{name}}, {{period}}',
    allDays: 'Retirer les {{dayCount}} jours',
    oneDay: 'Retirer ce jour d’absence : {{day}}',
    title_one: 'Retirer ce jour d’absence ?',
    title_other: 'Retirer {{count}} jours d’absence ?',
    dates_one: 'le {{fromDate}}',
    dates_other: 'du {{fromDate}} au {{toDate}}',
    message: '{{name}} pourra de nouveau recevoir des interventions {{dates}}.',
    messageWithCapacity:
      '{{name}} pourra de nouveau recevoir des interventions {{dates}}, et la capacité sera rétablie.',
    removed: 'Absence retirée',
  },
};
