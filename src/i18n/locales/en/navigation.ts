export const navigation = {
  tabs: {
    Home: 'Home',
    Requests: 'Requests',
    Contracts: 'Contracts',
    Jobs: 'Jobs',
    Map: 'Map',
    Manage: 'Manage',
    Account: 'Account',
  },
  openingAccount: 'Opening your account',
  crash: {
    title: 'Sorry, something went wrong',
    message: 'Your bookings and drafts are safe. Restart Coolside to carry on.',
    restart: 'Restart Coolside',
  },
};
