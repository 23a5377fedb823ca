import type {customersErrorCodes as en} from '../../en/errorCodes/customers';

export const customersErrorCodes: typeof en = {
  customer_has_account:
    'Este cliente ya usa la app, así que no necesita un código.',
  invalid_link_code:
    'Este código es incorrecto, ha caducado o ya se usó. Revísalo o pídenos uno nuevo.',
  not_a_customer: 'Esta persona es del personal. Elige un cliente.',
};
