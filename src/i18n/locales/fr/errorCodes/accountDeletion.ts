import type {accountDeletionErrorCodes as en} from '../../en/errorCodes/accountDeletion';

export const accountDeletionErrorCodes: typeof en = {
  deletion_pending:
    'Ce compte est en attente de suppression. La demande doit d’abord être retirée.',
  deletion_blocked:
    'Une demande est encore à payer, en route ou en cours. Effacez le compte une fois celle-ci close.',
  deletion_not_requested: 'Cette personne a retiré sa demande de suppression.',
};
