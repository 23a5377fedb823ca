import type {reports as en} from '../en/reports';

export const reports: typeof en = {
  title: 'Rapports',
  units: {
    week: 'Semaine',
    month: 'Mois',
    year: 'Année',
  },
  previous: 'Période précédente',
  next: 'Période suivante',
  figures: {
    revenue: 'Recettes',
    jobsDone: 'Interventions',
    onTime: 'À l’heure',
    firstVisit: 'En une visite',
    rating: 'Note',
  },
  jobsDone_one: '{{count}} intervention',
  jobsDone_other: '{{count}} interventions',
  missedVisits_one: '{{count}} visite manquée',
  missedVisits_other: '{{count}} visites manquées',
  ratingCount_one: '{{count}} avis',
  ratingCount_other: '{{count}} avis',
  byEngineer: 'Par technicien',
  formerEngineer: 'Ancien technicien',
  showMore: 'Voir plus de techniciens',
  emptyTitle: 'Aucune intervention terminée',
  emptyMessage:
    'Les chiffres apparaissent dès qu’une intervention est terminée. Essayez une période antérieure ou plus longue.',
  definitions: {
    title: 'Calcul des chiffres',
    revenue:
      'Les sommes payées pour les visites terminées sur la période, suppléments compris, moins tous leurs remboursements.',
    jobsDone:
      'Les visites terminées, sauf celles manquées : accès impossible ou annulation par le client.',
    onTime:
      'Les visites terminées que le technicien a commencées avant la fin du créneau.',
    firstVisit:
      'Les interventions résolues sans visite de suivi, parmi celles réalisées hors suivi.',
    rating: 'La moyenne des notes données à ces visites, de 1 à 5.',
  },
  export: {
    title: 'Exporter',
    download: 'Télécharger le CSV',
    jobs: {
      name: 'Interventions',
      description: 'Chaque visite terminée, avec ses recettes',
    },
    payments: {
      name: 'Paiements et remboursements',
      description: 'Par date, avec le moyen de paiement et qui l’a encaissé',
    },
  },
};
