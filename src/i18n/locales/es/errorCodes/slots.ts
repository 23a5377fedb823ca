import type {slotsErrorCodes as en} from '../../en/errorCodes/slots';

export const slotsErrorCodes: typeof en = {
  capacity_below_booked:
    'Esta franja ya tiene más reservas. Sube la capacidad o reprograma antes algunos trabajos.',
  invalid_time_range: 'La hora de fin debe ser posterior a la de inicio.',
  slot_duplicate: 'Ya existe una franja igual ese día.',
  slot_full: 'La franja acaba de llenarse, elige otra',
  slot_has_bookings:
    'Esta franja tiene reservas y no se puede mover ni eliminar. Reprográmalas primero.',
  slot_unavailable: 'Esa franja ya no está disponible. Elige otra.',
};
