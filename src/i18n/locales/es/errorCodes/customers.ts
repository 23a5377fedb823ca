import type {customersErrorCodes as en} from '../../en/errorCodes/customers';

export const customersErrorCodes: typeof en = {
  not_a_customer: 'Esta persona es del personal. Elige un cliente.',
};
