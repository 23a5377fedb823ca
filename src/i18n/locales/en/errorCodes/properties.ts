export const propertiesErrorCodes = {
  address_locked:
    'The address and pin cannot change while an engineer is on the way or working there.',
  has_open_requests:
    'This has open requests. You can delete it once they are done or cancelled.',
  invalid_units:
    'Some of these units are no longer available. Choose the units again.',
  record_limit:
    'You have reached the limit. Delete one that you no longer need, then try again.',
  under_contract:
    'This is covered by an active contract, so it cannot be deleted.',
};
