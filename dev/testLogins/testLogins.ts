export interface TestLogin {
  name: string;
  description: string;
  getSubject: () => string;
}

/** The fixed subjects are accounts in the server's demo data. Any other subject is a new customer. */
export const TEST_LOGINS: TestLogin[] = [
  {name: 'Meera Rao', description: 'Customer', getSubject: () => 'customer'},
  {
    name: 'Kavya Menon',
    description: 'Dispatcher',
    getSubject: () => 'dispatcher',
  },
  {name: 'Arun Kumar', description: 'Engineer', getSubject: () => 'engineer'},
  {name: 'Divya Nair', description: 'Engineer', getSubject: () => 'engineer-2'},
  {name: 'Rohan Desai', description: 'Manager', getSubject: () => 'manager'},
  {
    name: 'New customer',
    description: 'Starts with an empty account',
    getSubject: () => `new-${Math.random().toString(36).slice(2)}`,
  },
];
