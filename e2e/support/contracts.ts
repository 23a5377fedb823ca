import * as api from '../../src/services/api/generated';
import {createProperty} from './records';
import type {Account} from './TestFirm';

/** By default the contract began 100 days ago, covers one new unit and has 1 of 4 visits used. */
export async function createContract(
  customer: Account,
  terms: Partial<api.ContractCreate> = {},
): Promise<api.ContractDetail> {
  const {client} = await customer.firm.signIn('manager');
  const {data} = await api.createContract({
    client,
    body: {
      customerId: customer.id,
      startDate: await customer.firm.getDate(-100),
      visitsIncluded: 4,
      visitsUsed: 1,
      ...terms,
      unitIds:
        terms.unitIds ??
        (await createProperty(customer)).units.map(unit => unit.id),
    },
  });
  return data;
}
