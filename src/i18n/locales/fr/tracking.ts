import type {tracking as en} from '../en/tracking';

export const tracking: typeof en = {
  age: {
    justNow: 'à l’instant',
    seconds: 'il y a {{seconds}} s',
    minutes: 'il y a {{minutes}} min',
  },
  trip: {
    title: '{{name}} est en route',
    unnamedEngineer: 'Votre technicien',
    live: 'En direct',
    distance: 'À {{distance}} · actualisé {{age}}',
    loading: 'Recherche de sa position…',
    unavailable: 'Position en direct indisponible',
    map: 'Carte en direct',
    engineerPosition: 'Position du technicien',
  },
  sharing: {
    active: 'Position partagée jusqu’au début du travail',
    paused: 'Le partage de position reprendra avec la connexion',
    inactive: 'Ce client ne peut pas suivre votre trajet',
    share: 'Partager ma position',
    denied: {
      title: 'Position non autorisée',
      detail: 'le client ne peut pas vous suivre',
    },
    unavailable: {
      title: 'Position introuvable',
      detail: 'vérifiez que la localisation est activée',
    },
    notification: {
      channelName: 'Partage de position',
      title: 'Votre position est partagée',
      body: 'Le client et le bureau peuvent suivre votre trajet jusqu’au début de l’intervention.',
    },
  },
  map: {
    label: 'Carte des interventions et des techniciens',
    all: {
      label: 'Aujourd’hui',
      summary_one: '{{count}} intervention sur la carte',
      summary_other: '{{count}} interventions sur la carte',
      emptyTitle: 'Aucune intervention aujourd’hui',
      emptyMessage:
        'Les réservations du jour s’affichent ici dès leur arrivée.',
    },
    unassigned: {
      label: 'À attribuer',
      summary_one: '{{count}} intervention sans technicien',
      summary_other: '{{count}} interventions sans technicien',
      emptyTitle: 'Rien à attribuer aujourd’hui',
      emptyMessage:
        'Les demandes des jours suivants sont dans l’onglet Interventions.',
    },
    engineers: {
      label: 'Techniciens',
      summary_one: '{{count}} trajet en cours',
      summary_other: '{{count}} trajets en cours',
      emptyTitle: 'Personne n’est en route',
      emptyMessage: 'Les techniciens s’affichent ici pendant leur trajet.',
    },
    pins: {
      overdue: 'En souffrance',
      pending: 'À attribuer',
      assigned: 'Attribuée',
      on_the_way: 'En route',
      in_progress: 'En cours',
      completed: 'Terminée',
    },
    engineerPin: 'Position de {{name}}',
    distance: 'À {{distance}} · {{age}}',
    openJob: 'Ouvrir',
    assign: 'Attribuer',
    jobPosition: 'Intervention {{current}} sur {{total}} ici',
    nextJob: 'Suivante',
  },
};
