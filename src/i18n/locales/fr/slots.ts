import type {slots as en} from '../en/slots';

export const slots: typeof en = {
  picker: {
    morning: 'Matin',
    afternoon: 'Après-midi',
    evening: 'Fin de journée',
    lastOpening: 'Plus qu’une place',
    unavailableDate: '{{date}}, aucun créneau libre',
    emptyTitle: 'Aucun créneau libre',
    emptyMessage:
      'Aucune réservation n’est possible à ces dates pour le moment. Réessayez plus tard ou appelez-nous.',
    officeEmptyMessage:
      'Un responsable peut ajouter des créneaux ou augmenter leur capacité.',
  },
  title: 'Créneaux',
  addSlot: 'Ajouter un créneau',
  openingTimes: 'Jours et heures d’ouverture',
  slotCount_one: '{{count}} créneau',
  slotCount_other: '{{count}} créneaux',
  capacity_one: 'Jusqu’à {{count}} intervention',
  capacity_other: 'Jusqu’à {{count}} interventions',
  day: {
    bookedTotal: 'Réservations',
    freeTotal: 'Places libres',
    booked_one: '{{count}} réservation sur {{capacity}}',
    booked_other: '{{count}} réservations sur {{capacity}}',
    full: 'Complet · {{booked}} sur {{capacity}}',
    closed: 'Cette date est fermée : ses créneaux ne sont pas réservables.',
    emptyTitle: 'Aucun créneau ce jour-là',
    emptyMessage:
      'Ajoutez-en un pour ce jour seulement, ou modifiez les horaires de la semaine.',
  },
  form: {
    newTitle: 'Nouveau créneau',
    editTitle: 'Modifier le créneau',
    startTime: 'Début',
    endTime: 'Fin',
    timeRequired: 'Choisissez une heure',
    capacity: 'Capacité',
    capacityHint: 'Interventions réservables',
    hasBookings_one:
      'Ce créneau a {{count}} réservation : seule sa capacité peut changer.',
    hasBookings_other:
      'Ce créneau a {{count}} réservations : seule sa capacité peut changer.',
    singleDayNote:
      'Cela ne vaut que pour un jour, et reste tel quel si les horaires de la semaine changent.',
    saved: 'Créneau enregistré',
    delete: 'Supprimer le créneau',
    deleteTitle: 'Supprimer ce créneau ?',
    deleteMessage: 'Ce créneau ({{slot}}) ne sera plus proposé aux clients.',
    deleted: 'Créneau supprimé',
  },
  template: {
    title: 'Horaires de la semaine',
    notSet: 'Pas encore définis',
    openDays_one: 'Ouvert {{count}} jour par semaine',
    openDays_other: 'Ouvert {{count}} jours par semaine',
    emptyTitle: 'Définissez vos horaires',
    emptyMessage:
      'Les horaires types comptent quatre créneaux par jour, du lundi au samedi. Vous pourrez les ajuster avant d’enregistrer.',
    useTypical: 'Partir des horaires types',
    useBlank: 'Partir de zéro',
    closed: 'Fermé',
    closedMessage: 'Aucun créneau n’est proposé ce jour-là.',
    removeEntry: 'Retirer {{times}}',
    copy: 'Copier vers d’autres jours',
    copyTitle: '{{weekday}} : copier vers',
    copyConfirm: 'Remplacer leurs créneaux',
    copied_one: 'Copié vers {{count}} jour',
    copied_other: 'Copié vers {{count}} jours',
    saveNote:
      'L’enregistrement met à jour les {{dayCount}} prochains jours. Les réservations et les créneaux modifiés à la main sont conservés.',
    saved: 'Horaires enregistrés',
  },
  closedDates: {
    title: 'Jours de fermeture',
    none: 'Aucun à venir',
    next: 'Prochain : {{date}}',
    close: 'Fermer le {{date}}',
    reopen: 'Rouvrir',
    reopenDate: 'Rouvrir le {{date}}',
    noBookings: 'Aucune réservation',
    bookings_one: '{{count}} intervention reste réservée',
    bookings_other: '{{count}} interventions restent réservées',
    note: 'Touchez une date pour bloquer les nouvelles réservations. Celles déjà prises sont conservées.',
    emptyTitle: 'Aucun jour de fermeture',
    emptyMessage:
      'Fermez une date pour un jour férié, et personne ne pourra la réserver.',
    closed: 'Fermé le {{date}}',
    reopened: 'De nouveau ouvert le {{date}}',
  },
};
