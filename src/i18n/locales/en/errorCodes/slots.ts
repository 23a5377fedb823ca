export const slotsErrorCodes = {
  capacity_below_booked:
    'This slot already has more bookings than that. Raise the capacity, or move some jobs first.',
  invalid_time_range: 'The end time must be after the start time.',
  slot_duplicate: 'There is already a slot at these times on that day.',
  slot_full: 'Slot just filled, pick another',
  slot_has_bookings:
    'This slot has bookings, so it cannot be moved or deleted. Reschedule them first.',
  slot_unavailable: 'That slot is no longer available. Pick another.',
};
