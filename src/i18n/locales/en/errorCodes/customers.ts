export const customersErrorCodes = {
  not_a_customer: 'This person is a member of staff. Choose a customer.',
};
