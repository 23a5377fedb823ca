import type {notifications as en} from '../en/notifications';

export const notifications: typeof en = {
  title: 'Notifications',
  bellLabel_one: 'Notifications, {{count}} non lue',
  bellLabel_other: 'Notifications, {{count}} non lues',
  unread: 'Non lue',
  markAllRead: 'Tout marquer comme lu',
  allMarkedRead: 'Vous êtes à jour',
  empty: 'Aucune notification',
  channelName: 'Suivi des visites',
  permission: {
    question: 'Recevoir les alertes sur ce téléphone ?',
    off: 'Alertes désactivées sur ce téléphone',
    turnOn: 'Activer',
    notNow: 'Plus tard',
    reasons: {
      customer:
        'Nous vous prévenons quand un technicien vous est attribué, se met en route et a terminé.',
      engineer:
        'Nous vous prévenons quand une intervention vous est attribuée, change d’horaire ou est annulée.',
      office:
        'Nous vous prévenons quand une demande attend un technicien ou est annulée.',
    },
  },
};
