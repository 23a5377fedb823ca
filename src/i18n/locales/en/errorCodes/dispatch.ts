export const dispatchErrorCodes = {
  engineer_off:
    'This engineer is off that day. Choose another engineer or date.',
  not_an_engineer: 'This person is no longer an engineer. Choose someone else.',
  not_reassignable:
    'Only an assigned job that is still open can be reassigned.',
  time_off_in_past: 'That day has already passed. Choose today or a later day.',
};
