import type {reports as en} from '../en/reports';

export const reports: typeof en = {
  title: 'Informes',
  units: {
    week: 'Semana',
    month: 'Mes',
    year: 'Año',
  },
  previous: 'Periodo anterior',
  next: 'Periodo siguiente',
  figures: {
    revenue: 'Ingresos',
    jobsDone: 'Trabajos',
    onTime: 'Puntualidad',
    firstVisit: 'A la primera',
    rating: 'Valoración',
  },
  jobsDone_one: '{{count}} trabajo',
  jobsDone_other: '{{count}} trabajos',
  missedVisits_one: '{{count}} visita fallida',
  missedVisits_other: '{{count}} visitas fallidas',
  ratingCount_one: '{{count}} valoración',
  ratingCount_other: '{{count}} valoraciones',
  byEngineer: 'Por técnico',
  formerEngineer: 'Antiguo técnico',
  showMore: 'Ver más técnicos',
  emptyTitle: 'No hay trabajos terminados',
  emptyMessage:
    'Las cifras aparecen al terminar un trabajo en este periodo. Prueba con uno anterior o más largo.',
  definitions: {
    title: 'Cómo se calculan las cifras',
    revenue:
      'Lo pagado por las visitas terminadas en el periodo, con sus cargos adicionales, menos todos sus reembolsos.',
    jobsDone:
      'Visitas terminadas, salvo las fallidas: sin acceso o suspendidas por el cliente.',
    onTime:
      'Visitas terminadas que el técnico empezó antes del fin de la franja.',
    firstVisit:
      'Trabajos resueltos sin otra visita, entre los realizados que no eran de seguimiento.',
    rating: 'La media de las valoraciones de estas visitas, de 1 a 5.',
  },
  export: {
    title: 'Exportar',
    download: 'Descargar CSV',
    jobs: {
      name: 'Trabajos',
      description: 'Cada visita terminada, con sus ingresos',
    },
    payments: {
      name: 'Pagos y reembolsos',
      description: 'Por fecha, con el método y quién los cobró',
    },
  },
};
