import type {tracking as en} from '../en/tracking';

export const tracking: typeof en = {
  age: {
    justNow: 'ahora mismo',
    seconds: 'hace {{seconds}} s',
    minutes: 'hace {{minutes}} min',
  },
  trip: {
    title: '{{name}} va en camino',
    unnamedEngineer: 'Tu técnico',
    live: 'En vivo',
    distance: 'A {{distance}} · actualizado {{age}}',
    loading: 'Buscando su posición…',
    unavailable: 'Ubicación en vivo no disponible',
    map: 'Mapa en vivo',
    engineerPosition: 'Posición del técnico',
  },
  sharing: {
    active: 'Compartes tu ubicación hasta que empieces',
    paused: 'Tu ubicación se compartirá cuando tengas conexión',
    inactive: 'Este cliente no puede seguir tu trayecto',
    share: 'Compartir ubicación',
    denied: {
      title: 'Sin permiso de ubicación',
      detail: 'el cliente no puede seguir tu trayecto',
    },
    unavailable: {
      title: 'Sin señal de ubicación',
      detail: 'comprueba que esté activada',
    },
    notification: {
      channelName: 'Ubicación compartida',
      title: 'Compartiendo tu ubicación',
      body: 'El cliente y la oficina pueden seguir tu trayecto hasta que empieces el trabajo.',
    },
  },
  map: {
    label: 'Mapa de trabajos y técnicos',
    all: {
      label: 'Hoy',
      summary_one: '{{count}} trabajo en el mapa',
      summary_other: '{{count}} trabajos en el mapa',
      emptyTitle: 'Hoy no hay trabajos',
      emptyMessage: 'Las reservas de hoy aparecen aquí en cuanto llegan.',
    },
    unassigned: {
      label: 'Sin asignar',
      summary_one: '{{count}} trabajo necesita técnico',
      summary_other: '{{count}} trabajos necesitan técnico',
      emptyTitle: 'Nada que asignar hoy',
      emptyMessage:
        'Las solicitudes de otros días están en la pestaña Trabajos.',
    },
    engineers: {
      label: 'Técnicos',
      summary_one: '{{count}} trayecto en curso',
      summary_other: '{{count}} trayectos en curso',
      emptyTitle: 'Nadie va en camino',
      emptyMessage: 'Los técnicos aparecen aquí mientras van a un trabajo.',
    },
    pins: {
      overdue: 'Atrasado',
      pending: 'Sin asignar',
      assigned: 'Asignado',
      on_the_way: 'En camino',
      in_progress: 'En curso',
      completed: 'Terminado',
    },
    engineerPin: 'Posición de {{name}}',
    distance: 'A {{distance}} · {{age}}',
    openJob: 'Ver trabajo',
    assign: 'Asignar',
    jobPosition: 'Trabajo {{current}} de {{total}} aquí',
    nextJob: 'Siguiente',
  },
};
