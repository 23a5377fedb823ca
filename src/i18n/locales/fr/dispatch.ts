import type {dispatch as en} from '../en/dispatch';

export const dispatch: typeof en = {
  board: {
    title: 'Planning',
    search: 'Rechercher',
    phoneBooking: 'Réserver par téléphone',
    showAllDates: 'Voir toutes les dates',
    allAssigned: {
      title: 'Rien à attribuer',
      message:
        'Les nouvelles réservations apparaissent dans le planning dès leur arrivée.',
    },
    noMatches: {
      title: 'Aucune intervention ici',
      message: 'Essayez un autre jour ou un autre statut.',
    },
  },
  statusGroups: {
    all: 'Toutes',
    awaitingPayment: 'À payer',
    unassigned: 'À attribuer',
    assigned: 'Attribuées',
    active: 'Actives',
    onTheWay: 'En route',
    inProgress: 'En cours',
    done: 'Terminées',
    cancelled: 'Annulées',
  },
  filter: {
    title: 'Filtrer les interventions',
    allDates: 'Toutes les dates',
    legend: 'Un point signale des interventions à attribuer.',
    apply: 'Voir les interventions',
  },
  menu: {
    title: 'Outils du bureau',
    TimeOff: {
      title: 'Absences',
      description: 'Arrêts maladie et congés',
    },
    UnpaidCharges: {
      title: 'Montants impayés',
      description: 'Pièces et visites à encaisser',
    },
    Customers: {
      title: 'Clients',
      description: 'Adresses, contrats et historique',
    },
  },
  queues: {
    overdue: 'En souffrance',
    engineer_off: 'À réattribuer',
    follow_up: 'Suivi à prévoir',
  },
  list: {
    engineerJobs: 'Interventions ouvertes : {{name}}',
    emptyTitle: 'Tout est à jour',
    emptyMessage: 'Il ne reste aucune intervention dans cette liste.',
  },
  job: {
    assign: 'Attribuer',
    reassign: 'Réattribuer',
    late: 'En retard',
    engineerOff: 'Absence : {{name}}',
  },
  assign: {
    title: 'Choisir un technicien',
    reassignTitle: 'Changer de technicien',
    reschedule: 'Déplacer',
    engineers: 'Techniciens',
    showMore: 'Voir plus de techniciens',
    absent: 'Absences ce jour-là : {{names}}',
    overdue:
      'Ce jour est passé. Déplacez d’abord la visite pour que le client sache quand vous attendre.',
    notAssignable:
      'Cette intervention n’a pas besoin de technicien pour le moment.',
    choose: 'Choisissez un technicien',
    assignTo: 'Attribuer à {{name}}',
    reassignTo: 'Réattribuer à {{name}}',
    assignedElsewhere:
      'Quelqu’un vient d’attribuer cette intervention à {{name}}.',
    assignedTo: 'Attribuée à {{name}}',
  },
  fit: {
    best: 'Idéal',
    busy: 'Occupé',
    jobs_one: '{{count}} intervention · à {{distance}}',
    jobs_other: '{{count}} interventions · à {{distance}}',
    noJobs: 'Libre · à {{distance}} du bureau',
    slot: {
      booked: 'Créneau pris à {{time}}',
      free: 'Libre à {{time}}',
    },
  },
  noEngineers: {
    title: 'Aucun technicien disponible',
    message:
      'Déplacez la visite à un autre jour ou demandez à un responsable d’ajouter un technicien.',
  },
  autoAssign: {
    action: 'Attribution auto',
    title: 'Vérifier les attributions',
    explanation:
      'Chaque intervention va au technicien libre le plus proche. Décochez celles que vous préférez attribuer vous-même.',
    replaces: 'Remplace {{name}}, qui ne travaille pas',
    remaining:
      'Ce jour compte d’autres interventions. Elles suivront une fois celles-ci confirmées.',
    confirm_one: 'Attribuer {{count}} intervention',
    confirm_other: 'Attribuer {{count}} interventions',
    assigned_one: '{{count}} intervention attribuée',
    assigned_other: '{{count}} interventions attribuées',
    skipped_one: '{{count}} intervention ignorée, car le planning a changé',
    skipped_other: '{{count}} interventions ignorées, car le planning a changé',
  },
};
