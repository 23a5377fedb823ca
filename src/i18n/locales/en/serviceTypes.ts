export const serviceTypes = {
  builtIn: {
    contract_visit: 'Contract visit',
    follow_up: 'Follow-up visit',
    pay_on_site: 'Pay on site',
  },
  pricePerUnit: '{{price}} per unit',
  list: {
    title: 'Services and prices',
    add: 'Add service',
    offered: 'Offered to customers',
    hidden: 'Hidden',
    visitCharge: '{{price}} visit charge',
    noVisitCharge: 'No visit charge',
    builtInNote:
      'Contract visits and follow-up visits are built in, and always free.',
    emptyTitle: 'Add your first service',
    emptyMessage:
      'Customers choose a service and see its price before they book.',
  },
  form: {
    newTitle: 'New service',
    editTitle: 'Edit service',
    name: 'Name',
    namePlaceholder: 'AC repair',
    basePrice: 'Price per unit',
    basePriceHint: 'Including tax',
    visitCharge: 'Visit charge',
    visitChargeHint: 'Added once per request. Enter 0 for none.',
    drawing: 'Drawing',
    active: 'Offer to customers',
    activeHint: 'Turn off to hide it from new requests',
    priceNote: 'Requests that are already booked keep their price.',
    saved: 'Service saved',
  },
  drawings: {
    repair: 'Repair',
    clean: 'Cleaning',
    gas: 'Gas',
    install: 'Installation',
    inspect: 'Inspection',
    contract: 'Care plan',
  },
};
