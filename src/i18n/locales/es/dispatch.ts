import type {dispatch as en} from '../en/dispatch';

export const dispatch: typeof en = {
  board: {
    title: 'Agenda',
    search: 'Buscar',
    phoneBooking: 'Reservar por teléfono',
    showAllDates: 'Ver todas las fechas',
    allAssigned: {
      title: 'Nada que asignar',
      message: 'Las nuevas reservas aparecen en la agenda en cuanto llegan.',
    },
    noMatches: {
      title: 'No hay trabajos aquí',
      message: 'Prueba con otro día u otro estado.',
    },
  },
  statusGroups: {
    all: 'Todos',
    awaitingPayment: 'Por pagar',
    unassigned: 'Sin asignar',
    assigned: 'Asignados',
    active: 'Activos',
    onTheWay: 'En camino',
    inProgress: 'En curso',
    done: 'Hechos',
    cancelled: 'Cancelados',
  },
  filter: {
    title: 'Filtrar trabajos',
    allDates: 'Todas las fechas',
    legend: 'El punto indica un día con trabajos sin asignar.',
    apply: 'Ver trabajos',
  },
  menu: {
    title: 'Herramientas de oficina',
    TimeOff: {
      title: 'Ausencias',
      description: 'Bajas y vacaciones',
    },
    UnpaidCharges: {
      title: 'Cargos sin pagar',
      description: 'Piezas y visitas por cobrar',
    },
    Customers: {
      title: 'Clientes',
      description: 'Propiedades, contratos e historial',
    },
  },
  queues: {
    overdue: 'Atrasados',
    engineer_off: 'Por reasignar',
    follow_up: 'Seguimientos',
  },
  list: {
    engineerJobs: 'Trabajos abiertos de {{name}}',
    emptyTitle: 'Todo al día',
    emptyMessage: 'No quedan trabajos en esta lista.',
  },
  job: {
    assign: 'Asignar',
    reassign: 'Reasignar',
    late: 'Con retraso',
    engineerOff: '{{name}} está ausente',
  },
  assign: {
    title: 'Asignar técnico',
    reassignTitle: 'Reasignar trabajo',
    reschedule: 'Reprogramar',
    engineers: 'Técnicos',
    showMore: 'Ver más técnicos',
    absent: 'No trabajan ese día: {{names}}',
    overdue:
      'Este día ya pasó. Reprograma primero para que el cliente sepa cuándo es la visita.',
    notAssignable: 'Este trabajo no necesita un técnico ahora.',
    choose: 'Elige un técnico',
    assignTo: 'Asignar a {{name}}',
    reassignTo: 'Reasignar a {{name}}',
    assignedElsewhere: 'Otra persona acaba de asignar este trabajo a {{name}}.',
    assignedTo: 'Asignado a {{name}}',
  },
  fit: {
    best: 'Ideal',
    busy: 'Sin hueco',
    jobs_one: '{{count}} trabajo · a {{distance}}',
    jobs_other: '{{count}} trabajos · a {{distance}}',
    noJobs: 'Sin trabajos · a {{distance}} de la oficina',
    slot: {
      booked: 'Ocupado: {{time}}',
      free: 'Libre: {{time}}',
    },
  },
  noEngineers: {
    title: 'No hay técnicos disponibles',
    message:
      'Reprograma para otro día o pide a un gerente que añada un técnico.',
  },
  autoAssign: {
    action: 'Autoasignar',
    title: 'Revisar asignaciones',
    explanation:
      'Cada trabajo va al técnico libre más cercano. Desmarca los que quieras asignar tú.',
    replaces: 'Sustituye a {{name}}, que está ausente',
    remaining:
      'Este día tiene más trabajos. Aparecerán cuando confirmes estos.',
    confirm_one: 'Asignar {{count}} trabajo',
    confirm_other: 'Asignar {{count}} trabajos',
    assigned_one: '{{count}} trabajo asignado',
    assigned_other: '{{count}} trabajos asignados',
    skipped_one: 'Se omitió {{count}} trabajo porque cambió la agenda',
    skipped_other: 'Se omitieron {{count}} trabajos porque cambió la agenda',
  },
};
