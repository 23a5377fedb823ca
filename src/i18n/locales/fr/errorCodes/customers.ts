import type {customersErrorCodes as en} from '../../en/errorCodes/customers';

export const customersErrorCodes: typeof en = {
  customer_has_account:
    'Ce client utilise déjà l’application et n’a pas besoin de code.',
  invalid_link_code:
    'Ce code est incorrect, a expiré ou a déjà servi. Vérifiez-le ou demandez-nous un nouveau code.',
  not_a_customer:
    'Cette personne fait partie du personnel. Choisissez un client.',
};
