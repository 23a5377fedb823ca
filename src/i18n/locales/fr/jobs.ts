import type {jobs as en} from '../en/jobs';

export const jobs: typeof en = {
  title: 'Mes interventions',
  emptyTitle: 'Aucune intervention prévue',
  emptyMessage:
    'Nous vous préviendrons dès que le bureau vous en attribuera une.',
  noJobsDue: 'Vous n’avez plus d’intervention aujourd’hui.',
  counters: {done: 'Terminées', upcoming: 'À venir'},
  sections: {
    overdue: 'En souffrance',
    next: 'Prochaine intervention',
    laterToday: 'Plus tard aujourd’hui',
  },
  done: {
    title: 'Interventions terminées',
    emptyTitle: 'Aucune intervention terminée',
    emptyMessage:
      'Celles que vous terminez restent ici, avec leur compte rendu.',
  },
  actions: {
    onTheWay: 'En route',
    start: 'Commencer',
    complete: 'Terminer',
    started: 'Intervention commencée',
    offline: 'Connectez-vous à Internet pour changer le statut',
  },
  departure: {
    title: 'Vous partez chez {{name}} ?',
    message:
      'Le client sera prévenu et verra votre position jusqu’au début de l’intervention.',
    notToday:
      'Cette intervention ({{slot}}) n’est pas prévue aujourd’hui. Si vous partez maintenant, le client sera prévenu et la visite ne pourra plus être déplacée ni annulée.',
    confirm: 'Oui, je suis en route',
    confirmAnyway: 'Partir quand même',
    cancel: 'Pas encore',
  },
  detail: {
    title: 'Intervention',
    directions: 'Itinéraire',
    units: 'Appareils',
    cancelled: 'Cette intervention est annulée. Inutile de vous déplacer.',
    draft: 'Compte rendu et photos',
    draftHint: 'À remplir au fil du travail, même sans réseau',
  },
  payment: {
    paid: 'Payée',
    nothingDue: 'Rien à encaisser',
    toCollect: '{{amount}} à encaisser',
    reminder: 'Encaissez {{amount}} avant de partir.',
    awaitingApproval: 'Le supplément n’est encore ni accepté ni payé.',
    openJob: 'Voir',
  },
  outcomes: {
    resolved: 'Travail terminé',
    follow_up_required: 'Autre visite nécessaire',
    no_access: 'Accès impossible',
    customer_cancelled: 'Le client a décommandé',
  },
  completion: {
    title: 'Fin d’intervention',
    outcome: 'Quel est le résultat ?',
    officeFollowsUp: 'Le bureau décidera d’une visite de suivi.',
    workNotes: 'Compte rendu',
    workNotesPlaceholder: 'Ce que vous avez constaté et fait',
    workNotesHint: 'Le client lira ce compte rendu.',
    photos: 'Photos après travaux',
    photosHint: 'Facultatif. Elles figurent sur le rapport du client.',
    draftSaved: 'Enregistré sur ce téléphone jusqu’à l’envoi.',
    submit: 'Terminer l’intervention',
    waitingForPhotos: 'En attente des photos',
    offline: 'Brouillon enregistré. Connectez-vous pour l’envoyer.',
  },
  completed: {
    resolved: 'Intervention terminée',
    unresolved: 'Visite enregistrée',
    back: 'Retour à mes interventions',
  },
};
