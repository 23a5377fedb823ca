export const home = {
  greeting: {
    welcome: 'Welcome',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  activeRequests: 'Active requests',
  noActiveRequests: 'No active requests',
  noActiveRequestsHint: 'Book a visit and follow it here.',
  pricePerUnit: '{{price}} / unit',
  manageProperties: 'Manage',
  linkAccount: 'Booked by phone? Enter your code',
};
