import type {staff as en} from '../en/staff';

export const staff: typeof en = {
  roles: {
    customer: {
      name: 'Cliente',
      description: 'Sin acceso a las herramientas del personal',
    },
    engineer: {
      name: 'Técnico',
      description: 'Realiza sus propios trabajos',
    },
    dispatcher: {
      name: 'Coordinador',
      description: 'Reserva y asigna todos los trabajos',
    },
    manager: {
      name: 'Gerente',
      description: 'También gestiona precios, roles y reembolsos',
    },
  },
  list: {
    title: 'Roles del personal',
    search: 'Nombre, correo o teléfono',
    hint: 'Para añadir a alguien, pídele que inicie sesión en la app una vez. Después búscalo aquí.',
    noResults:
      'Las personas aparecen aquí después de iniciar sesión en la app.',
    unnamed: 'Aún sin nombre',
    noEmail: 'Sin correo verificado',
  },
  editor: {
    verified:
      'Verificado al iniciar sesión. Compruébalo, porque cualquiera puede escribir un nombre.',
    unverified:
      'Cualquiera puede escribir un nombre. Confirma en persona que esta cuenta es suya.',
    ownRole:
      'Perderás al instante las herramientas de gerente. Solo otro gerente podrá devolvértelas.',
    openJobs: 'Ver sus trabajos abiertos',
    save: 'Cambiar rol',
    saved: 'Rol cambiado',
  },
  timeOff: {
    title: 'Ausencias',
    add: 'Añadir ausencia',
    added: 'Ausencia añadida',
    emptyTitle: 'No hay ausencias previstas',
    emptyMessage:
      'Añade una baja o unas vacaciones para que ningún trabajo vaya a quien no está.',
    noEngineersTitle: 'Aún no hay técnicos',
    noEngineersMessage: 'Un gerente añade técnicos en Roles del personal.',
    current: 'En curso',
    upcoming: 'Próximas',
    toReassign: 'Por reasignar',
    dayCount_one: '{{count}} día',
    dayCount_other: '{{count}} días',
    firstDayHint: 'Para cambiarlo, toca el primer día.',
    lastDayHint: 'Si son varios días, toca el último.',
    tooManyDays: 'Añade hasta {{max}} días cada vez.',
    explanation:
      'No recibirá trabajos nuevos esos días. Los que ya tenga se marcarán para que los reasignes.',
    noJobs: 'Sin trabajos',
    openJobs_one: '{{count}} trabajo por reasignar',
    openJobs_other: '{{count}} trabajos por reasignar',
    reassign: 'Reasignar',
  },
  capacity: {
    offerTitle: '¿Aceptar menos reservas?',
    offerMessage:
      'Cada franja abierta admitirá una reserva menos mientras {{name}} no esté. Las reservas existentes se mantienen.',
    reduce: 'Reducir capacidad',
    keep: 'Mantener capacidad',
    reduced: 'Capacidad reducida',
  },
  removal: {
    action: 'Quitar ausencia: {{name}}, {{period}}',
    allDays: 'Quitar los {{dayCount}} días',
    oneDay: 'Quitar día de ausencia: {{day}}',
    title_one: '¿Quitar este día de ausencia?',
    title_other: '¿Quitar {{count}} días de ausencia?',
    dates_one: 'el {{fromDate}}',
    dates_other: 'del {{fromDate}} al {{toDate}}',
    message: '{{name}} podrá volver a recibir trabajos {{dates}}.',
    messageWithCapacity:
      '{{name}} podrá volver a recibir trabajos {{dates}} y se restablecerá la capacidad.',
    removed: 'Ausencia eliminada',
  },
};
