import type {HttpHandler} from 'msw';
import type {ExtraChargeRead, UnpaidCharge} from '../../../../src/services/api';
import {addRecord, createCollection, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {buildExtraCharge} from '../requestBuilders';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const unpaidCharges = createCollection<UnpaidCharge>();

export const seedUnpaidCharge = createSeeder(unpaidCharges, overrides => ({
  ...buildExtraCharge(),
  reference: 'CS-10482',
  customerName: 'Meera Rao',
  ...overrides,
}));

function getExtraCharge(id: string): ExtraChargeRead {
  return getRecord(
    store.serviceRequests.flatMap(({extraCharges}) => extraCharges),
    id,
  );
}

export const extraChargesHandlers: HttpHandler[] = [
  createHandler('proposeExtraCharge', ({path, body}) =>
    addRecord(
      getRecord(store.serviceRequests, path.id).extraCharges,
      buildExtraCharge({requestId: path.id, note: body.note}),
    ),
  ),
  createHandler('decideExtraCharge', ({path, body}) => {
    getExtraCharge(path.id).status = body.status;
  }),
  createHandler('withdrawExtraCharge', ({path}) => {
    getExtraCharge(path.id).status = 'withdrawn';
  }),
  createHandler('listUnpaidCharges', ({query}) =>
    createPage(unpaidCharges, query),
  ),
];
