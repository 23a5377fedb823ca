import type {slotsErrorCodes as en} from '../../en/errorCodes/slots';

export const slotsErrorCodes: typeof en = {
  capacity_below_booked:
    'Este horario ya tiene más reservas. Sube la capacidad o mueve antes algunos trabajos.',
  invalid_time_range: 'La hora de fin debe ser posterior a la de inicio.',
  slot_duplicate: 'Ya existe un horario igual ese día.',
  slot_full: 'El horario acaba de llenarse, elige otro',
  slot_has_bookings:
    'Este horario tiene reservas y no se puede mover ni eliminar. Reprográmalas primero.',
  slot_unavailable: 'Ese horario ya no está disponible. Elige otro.',
};
