export const customersErrorCodes = {
  customer_has_account:
    'This customer already uses the app, so they need no code.',
  invalid_link_code:
    'This code is wrong, has expired or was already used. Check it, or ask us for a new one.',
  not_a_customer: 'This person is a member of staff. Choose a customer.',
};
