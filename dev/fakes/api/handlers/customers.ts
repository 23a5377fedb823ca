import type {HttpHandler} from 'msw';
import type {CustomerSearchResult} from '../../../../src/services/api';
import {buildUser, createId} from '../builders';
import {createCollection, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder} from '../store';

const customers = createCollection<CustomerSearchResult>();

export const seedCustomer = createSeeder(customers, overrides => ({
  ...buildUser(),
  hasAccount: true,
  matchedRequest: null,
  ...overrides,
}));

export const customersHandlers: HttpHandler[] = [
  createHandler('listCustomers', ({query}) => {
    const search = query.get('search') ?? '';
    const matches = customers.filter(({name, phone, matchedRequest}) =>
      [name, phone, matchedRequest?.reference].some(text =>
        text?.includes(search),
      ),
    );
    return createPage(matches, query);
  }),
  createHandler('getCustomer', ({path}) => getRecord(customers, path.id)),
  createHandler('createCustomer', ({body}) =>
    seedCustomer({
      ...body,
      id: createId('customer'),
      email: null,
      hasAccount: false,
    }),
  ),
  createHandler('updateCustomer', ({path, body}) =>
    Object.assign(getRecord(customers, path.id), body),
  ),
  createHandler('createLinkCode', () => ({
    code: '7KQM-2XWD',
    expiresAt: '2027-04-19T08:00:00+05:30',
  })),
  createHandler('linkAccount', () => undefined),
];
