import type {accountDeletionErrorCodes as en} from '../../en/errorCodes/accountDeletion';

export const accountDeletionErrorCodes: typeof en = {
  deletion_pending:
    'Esta cuenta está pendiente de eliminación. Primero hay que retirar la solicitud.',
};
