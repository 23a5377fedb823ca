import type {accountDeletionErrorCodes as en} from '../../en/errorCodes/accountDeletion';

export const accountDeletionErrorCodes: typeof en = {
  deletion_pending:
    'Ce compte est en attente de suppression. La demande doit d’abord être annulée.',
};
