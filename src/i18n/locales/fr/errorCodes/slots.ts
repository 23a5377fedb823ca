import type {slotsErrorCodes as en} from '../../en/errorCodes/slots';

export const slotsErrorCodes: typeof en = {
  capacity_below_booked:
    'Ce créneau compte déjà plus de réservations. Augmentez la capacité ou déplacez d’abord des interventions.',
  invalid_time_range: 'L’heure de fin doit être après l’heure de début.',
  slot_duplicate: 'Un créneau existe déjà à ces heures ce jour-là.',
  slot_full: 'Ce créneau vient d’être pris, choisissez-en un autre',
  slot_has_bookings:
    'Ce créneau a des réservations et ne peut être ni déplacé ni supprimé. Reportez-les d’abord.',
  slot_unavailable: 'Ce créneau n’est plus disponible. Choisissez-en un autre.',
};
