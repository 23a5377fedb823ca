import type {customersErrorCodes as en} from '../../en/errorCodes/customers';

export const customersErrorCodes: typeof en = {
  not_a_customer:
    'Cette personne fait partie du personnel. Choisissez un client.',
};
