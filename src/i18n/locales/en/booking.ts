export const booking = {
  title: 'New request',
  forCaller: 'For {{name}}',
  selection: {
    heading: 'What needs attention?',
    changeProperty: 'Change property',
    noUnits: 'Add the unit that needs attention. You only do this once.',
    service: 'Service',
    noServicesTitle: 'No services to book yet',
    officeNoServicesMessage:
      'A manager needs to add a service before you can book.',
    noServicesMessage:
      'Nothing can be booked in the app right now. Check again later, or call the office.',
    draftRestored: 'We kept your unfinished request.',
    startOver: 'Start over',
    startOverTitle: 'Start over?',
    startOverMessage:
      'The description, photos and choices of this unfinished request will be cleared.',
  },
  contract: {
    covered_one: 'A contract covers this unit',
    covered_other: 'A contract covers these units',
    coveredMessage:
      'Routine maintenance is included. For other work, step 3 lets you skip the visit charge.',
    view: 'View',
    use: 'Use a contract visit',
    useHint_one: 'No visit charge. Uses the last visit.',
    useHint_other: 'No visit charge. Uses 1 of {{count}} visits left.',
  },
  problem: {
    heading: 'Tell us what is wrong',
    description: 'Problem description',
    placeholder: 'What did you notice, and since when?',
    minLength: 'At least {{min}} characters',
    photos: 'Photos',
    photosHint: 'Photos help your engineer bring the right parts.',
    photosExpired: 'Your photos had expired, so we are uploading them again',
  },
  symptoms: {
    notCooling: {
      label: 'Not cooling',
      sentence: 'The AC runs but is not cooling.',
    },
    leaking: {
      label: 'Leaking water',
      sentence: 'The AC is leaking water.',
    },
    noisy: {
      label: 'Noisy',
      sentence: 'The AC is making an unusual noise.',
    },
    badSmell: {
      label: 'Bad smell',
      sentence: 'The AC gives off a bad smell.',
    },
    noPower: {
      label: 'Will not turn on',
      sentence: 'The AC will not turn on.',
    },
    noFault: {
      label: 'No fault',
      sentence: 'There is no fault; this is planned work.',
    },
  },
  schedule: {
    heading: 'When should we come?',
    change: 'Change',
    chooseSlot: 'Choose a time slot',
    partsNote: 'Parts are extra, only with your approval',
    officePartsNote: 'Parts are extra, only with the customer’s approval',
    refundNote: 'Full refund until your engineer is on the way',
    confirmAndPay: 'Confirm & pay',
    confirm: 'Confirm booking',
    offline: 'Connect to the internet to book',
  },
  payment: {
    title: 'How will the customer pay?',
    link: 'Payment link',
    linkHint: 'You share it next. The slot is held briefly while they pay.',
    onSiteHint: 'Booked now, and paid to the engineer.',
  },
  quote: {
    chooseUnits: 'Choose the units to see the price',
    chooseService: 'Choose a service to see the price',
    offline: 'The price appears when you are back online',
    failed: 'We could not load the price',
    visitCharge: 'Includes {{amount}} visit charge',
  },
  alreadyBooked: {
    heading: 'Your request went through',
    message:
      'The confirmation did not reach this phone, but we received the request below. It was booked only once, and later changes were not applied.',
    pay: 'Continue to payment',
    view: 'View request',
    startNew: 'Start a new request',
  },
};
