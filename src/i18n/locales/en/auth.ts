export const auth = {
  appName: 'Coolside',
  signOut: 'Sign out',
  signIn: {
    headline: 'AC care, booked\nin a minute.',
    benefits: {
      price: 'See the price before you book',
      tracking: 'Follow your engineer to your door',
      contracts: 'Keep contracts and visits in one place',
    },
    inProgress: 'Signing you in…',
    providerFailed: 'Sign-in did not finish. Please try again.',
    offline: 'Connect to the internet to sign in.',
    sessionExpired: 'Your session has ended. Sign in again to continue.',
    deletionRequested:
      'We have your deletion request. If you change your mind, sign in before it is processed.',
  },
  publicPages: {
    help: 'Help',
    privacy: 'Privacy',
  },
  profile: {
    name: 'Full name',
    phone: 'Phone number',
  },
  profileSetup: {
    title: 'Welcome to Coolside',
    message:
      'Tell us who to ask for, and how your engineer can reach you on the day.',
    privacyNote: 'Engineers see your number only for open jobs.',
  },
  deletionPending: {
    title: 'Deletion is pending',
    message:
      'You asked on {{date}}. {{firmName}} will erase your name, phone number, addresses and photos. Until then, you can change your mind.',
    withdraw: 'Keep my account',
    withdrawn: 'Deletion request withdrawn',
  },
};
