export const accountDeletionErrorCodes = {
  deletion_pending:
    'This account is waiting to be deleted. The deletion request must be withdrawn first.',
};
