export const account = {
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  customerSince: 'Customer since {{date}}',
  emailNote: 'Your email comes from your sign-in account.',
  callFirm: 'Call {{firmName}}',
  version: 'Coolside {{version}}',
  language: 'Language',
  signOut: {
    title: 'Sign out?',
    message:
      'This phone will stop showing your updates, and drafts that you have not sent will be deleted.',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Delete your account and data?',
    customerMessage:
      'You will be signed out now. Within 30 days we erase your name, phone number, addresses and photos, cancel and refund upcoming visits, and end your contracts.',
    staffMessage:
      'You will be signed out now. Within 30 days we erase your name, phone number and email. The jobs you worked on stay, without your name.',
    confirm: 'Request deletion',
    keep: 'Keep my account',
  },
  queue: {
    title: 'Deletion requests',
    emptyTitle: 'No deletion requests',
    emptyMessage:
      'Requests from the app appear here. If someone asks by phone or email, add it from their customer page.',
    findCustomer: 'Find a customer',
    unnamed: 'Unnamed account',
    requestedOn: 'Asked on {{date}}',
    cancelledVisits_one:
      '{{count}} upcoming visit will be cancelled and refunded.',
    cancelledVisits_other:
      '{{count}} upcoming visits will be cancelled and refunded.',
    cancelledContracts_one: '{{count}} contract will end.',
    cancelledContracts_other: '{{count}} contracts will end.',
    withdrawnCharges: '{{amount}} in unpaid charges will be written off.',
    blocked_one:
      '{{count}} request is awaiting payment, on the way or in progress. You can erase the account once it has ended.',
    blocked_other:
      '{{count}} requests are awaiting payment, on the way or in progress. You can erase the account once they have ended.',
  },
  erase: {
    action: 'Erase',
    title: 'Erase the account of {{name}}?',
    message:
      'Their name, contact details, addresses, notes and photos are erased for good. Payments are kept anonymously.',
    confirm: 'Erase account',
    done: 'Account erased',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw this request?',
    message:
      'Do this only if {{name}} has asked to keep the account. Nothing will be erased.',
    confirm: 'Withdraw request',
  },
};
