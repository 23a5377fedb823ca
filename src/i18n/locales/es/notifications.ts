import type {notifications as en} from '../en/notifications';

export const notifications: typeof en = {
  title: 'Notificaciones',
  bellLabel_one: 'Notificaciones, {{count}} sin leer',
  bellLabel_other: 'Notificaciones, {{count}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar todas como leídas',
  allMarkedRead: 'Estás al día',
  empty: 'Aún no hay notificaciones',
  channelName: 'Novedades de las visitas',
  permission: {
    question: '¿Quieres recibir avisos en este teléfono?',
    off: 'Avisos desactivados en este teléfono',
    turnOn: 'Activar',
    notNow: 'Ahora no',
    reasons: {
      customer:
        'Te avisaremos cuando tengas técnico asignado, cuando vaya en camino y cuando termine.',
      engineer:
        'Te avisaremos cuando recibas un trabajo, y cuando uno cambie de horario o se cancele.',
      office:
        'Te avisaremos cuando una solicitud necesite un técnico o se cancele.',
    },
  },
};
