export const customers = {
  unnamed: 'No name yet',
  noApp: 'No app',
  list: {
    titles: {
      browse: 'Customers',
      search: 'Find a customer or job',
      booking: 'Who is calling?',
      contract: 'Who is the contract for?',
    },
    search: 'Name, phone or reference',
    openRequest: 'Open {{reference}}',
    empty: {
      title: 'No customers yet',
      message:
        'People appear here when they sign in to the app. Add anyone who phones.',
    },
    noMatches: {
      title: 'No customer found',
      message:
        'Check the spelling or the number, or add them as a new customer.',
    },
  },
  form: {
    newTitle: 'New customer',
    editTitle: 'Edit customer',
    name: 'Full name',
    phone: 'Phone number',
    language: 'Language',
    languageHint: 'For their messages and receipts',
    duplicateTitle: 'This number is already on file',
    duplicateMessage:
      'If it is the same person, use their record to keep their history together.',
    saveAnyway: 'Save anyway',
    saved: 'Customer saved',
  },
  detail: {
    title: 'Customer',
    message: 'Message',
    book: 'New request',
    properties: 'Properties',
    addProperty: 'Add property',
    noProperties: 'No properties yet',
    contracts: 'Contracts',
    addContract: 'Add contract',
    noContracts: 'No contracts yet',
    history: 'History',
    noHistory: 'No requests yet',
  },
  deletion: {
    action: 'Request data deletion',
    title: 'Request data deletion?',
    message:
      '{{name}} will be signed out and can no longer be booked. Nothing is erased until you process it in Deletion requests.',
    confirm: 'Request deletion',
    queued: 'Added to the deletion requests',
    requested: 'Deletion requested',
    readOnly: 'no bookings or changes',
  },
  linkCode: {
    title: 'Not on the app yet',
    explanation: 'A link code moves this record into their own account.',
    send: 'Text a link code',
    sendAgain: 'Text the code again',
    code: 'Link code {{code}}',
    validity:
      'Works once, until {{date}}. Send it only to this customer’s number.',
    sms: '{{firm}}: to see your bookings in the Coolside app, sign in, open Account and enter the link code {{code}}. It works once, within 7 days. Do not share it.',
  },
  link: {
    title: 'Link phone bookings',
    heading: 'Booked with us by phone?',
    explanation:
      'Enter the code we texted you. Your properties, visits and contracts then appear in this account.',
    code: 'Link code',
    invalidLength: 'Enter the 8 letters and digits from our message',
    callOffice: 'No code? Call us',
    submit: 'Link my bookings',
    success: 'Your bookings are now in this account',
  },
};
