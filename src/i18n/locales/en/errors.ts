import {accountDeletionErrorCodes} from './errorCodes/accountDeletion';
import {contractsErrorCodes} from './errorCodes/contracts';
import {customersErrorCodes} from './errorCodes/customers';
import {dispatchErrorCodes} from './errorCodes/dispatch';
import {extraChargesErrorCodes} from './errorCodes/extraCharges';
import {paymentsErrorCodes} from './errorCodes/payments';
import {propertiesErrorCodes} from './errorCodes/properties';
import {requestsErrorCodes} from './errorCodes/requests';
import {slotsErrorCodes} from './errorCodes/slots';

export const errors = {
  network: 'We could not connect. Check your connection and try again.',
  timeout: 'This is taking too long. Please try again.',
  codes: {
    ...accountDeletionErrorCodes,
    ...contractsErrorCodes,
    ...customersErrorCodes,
    ...dispatchErrorCodes,
    ...extraChargesErrorCodes,
    ...paymentsErrorCodes,
    ...propertiesErrorCodes,
    ...requestsErrorCodes,
    ...slotsErrorCodes,
    conflict: 'This has just changed. Check the latest details and try again.',
    engineer_has_open_jobs:
      'This engineer still has open jobs. Reassign them first.',
    forbidden: 'Your account does not have access to this.',
    idempotency_key_reused:
      'Your earlier attempt already went through. Check it before sending another.',
    internal_error: 'Something went wrong. Please try again.',
    invalid_identity_token:
      'We could not verify your sign-in. Please try again.',
    invalid_input:
      'Some of these details are not valid. Check them and try again.',
    last_manager:
      'This is the only manager. Make someone else a manager first.',
    not_found: 'We could not find that. It may have been deleted.',
    payload_too_large: 'That is too large to send. Photos can be up to 5 MB.',
    rate_limited: 'Too many attempts. Please wait a while and try again.',
    service_type_built_in: 'This service is built in and cannot be edited.',
    unauthorized: 'Your session has ended. Sign in again to continue.',
    unavailable:
      'Coolside is unavailable right now. Please try again in a moment.',
    user_has_no_account:
      'This person must sign in to the app before they can have a staff role.',
  },
};
