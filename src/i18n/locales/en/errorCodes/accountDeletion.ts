export const accountDeletionErrorCodes = {
  deletion_pending:
    'This account is waiting to be deleted. The deletion request must be withdrawn first.',
  deletion_blocked:
    'A request is still awaiting payment, on the way or in progress. Erase the account once it has ended.',
  deletion_not_requested: 'This person has withdrawn their deletion request.',
};
