import type {jobs as en} from '../en/jobs';

export const jobs: typeof en = {
  title: 'Mis trabajos',
  emptyTitle: 'No tienes trabajos ahora',
  emptyMessage: 'Te avisaremos en cuanto la oficina te asigne uno.',
  noJobsDue: 'No te quedan trabajos para hoy.',
  counters: {done: 'Terminados', upcoming: 'Próximos'},
  sections: {
    overdue: 'Atrasados',
    next: 'Siguiente',
    laterToday: 'Hoy, más tarde',
  },
  done: {
    title: 'Trabajos terminados',
    emptyTitle: 'Aún no hay trabajos terminados',
    emptyMessage: 'Los trabajos que termines quedan aquí con sus notas.',
  },
  actions: {
    onTheWay: 'En camino',
    start: 'Empezar',
    complete: 'Terminar',
    started: 'Trabajo iniciado',
    offline: 'Conéctate a internet para actualizar este trabajo',
  },
  departure: {
    title: '¿Vas a visitar a {{name}}?',
    message:
      'Le avisaremos de que vas en camino y podrá ver tu ubicación hasta que empieces el trabajo.',
    notToday:
      'Este trabajo ({{slot}}) no es para hoy. Si sales ahora, avisaremos al cliente y la visita ya no se podrá mover ni cancelar.',
    confirm: 'Sí, voy en camino',
    confirmAnyway: 'Ir de todos modos',
    cancel: 'Todavía no',
  },
  detail: {
    title: 'Trabajo',
    directions: 'Cómo llegar',
    units: 'Equipos',
    cancelled: 'Este trabajo se canceló. No hace falta que vayas.',
    draft: 'Notas y fotos del trabajo',
    draftHint: 'Añádelas mientras trabajas, incluso sin conexión',
  },
  payment: {
    paid: 'Pagada',
    nothingDue: 'Nada que cobrar',
    toCollect: '{{amount}} por cobrar',
    reminder: 'Cobra {{amount}} antes de irte.',
    awaitingApproval: 'El trabajo adicional aún no está aprobado ni pagado.',
    openJob: 'Ver trabajo',
  },
  outcomes: {
    resolved: 'Trabajo terminado',
    follow_up_required: 'Hace falta otra visita',
    no_access: 'No pude entrar',
    customer_cancelled: 'El cliente anuló la visita',
  },
  completion: {
    title: 'Terminar trabajo',
    outcome: '¿Cómo fue la visita?',
    officeFollowsUp: 'La oficina decidirá si hay una visita de seguimiento.',
    workNotes: 'Notas del trabajo',
    workNotesPlaceholder: 'Qué encontraste y qué hiciste',
    workNotesHint: 'El cliente leerá estas notas.',
    photos: 'Fotos del resultado',
    photosHint: 'Opcional. Aparecen en el informe del cliente.',
    draftSaved: 'Se guarda en este teléfono hasta que termines el trabajo.',
    submit: 'Terminar trabajo',
    waitingForPhotos: 'Esperando las fotos',
    offline: 'Tu borrador está guardado. Conéctate para enviarlo.',
  },
  completed: {
    resolved: 'Trabajo terminado',
    unresolved: 'Visita registrada',
    back: 'Volver a mis trabajos',
  },
};
