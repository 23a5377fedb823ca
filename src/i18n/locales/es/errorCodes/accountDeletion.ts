import type {accountDeletionErrorCodes as en} from '../../en/errorCodes/accountDeletion';

export const accountDeletionErrorCodes: typeof en = {
  deletion_pending:
    'Esta cuenta está pendiente de eliminación. Primero hay que retirar la solicitud.',
  deletion_blocked:
    'Aún hay una solicitud por pagar, en camino o en curso. Borra la cuenta cuando termine.',
  deletion_not_requested:
    'Esta persona ha retirado su solicitud de eliminación.',
};
