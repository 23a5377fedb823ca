import {screen, waitFor} from '@testing-library/react-native';
import {seedContract} from '../../../dev/fakes/api/handlers/contracts';
import {seedCustomer} from '../../../dev/fakes/api/handlers/customers';
import {
  getApiCalls,
  renderScreen,
  seedProperty,
  seedUnit,
  setOnline,
} from '../../support';
import {pressControl} from '../../support/pressControl';

const AS_MANAGER = {role: 'manager'} as const;

describe('the manager’s contracts', () => {
  it('sends the search and the filter to the server', async () => {
    const {user} = await renderScreen('ManageContracts', undefined, AS_MANAGER);

    await user.press(screen.getByRole('radio', {name: 'Ending soon'}));
    await user.paste(screen.getByLabelText('Search by name or phone'), 'Rao ');

    await waitFor(() =>
      expect(
        Object.fromEntries(getApiCalls('listContracts').at(-1)?.query ?? []),
      ).toEqual({filter: 'ending', search: 'Rao'}),
    );
  });

  it('does not list all contracts under a filter chosen offline', async () => {
    seedContract();
    const {user, services} = await renderScreen(
      'ManageContracts',
      undefined,
      AS_MANAGER,
    );
    await screen.findByText('Meera Rao');
    await setOnline(services, false);

    await pressControl(user, 'radio', 'Ending soon');

    expect(await screen.findByText('No connection')).toBeVisible();
  });

  async function renderNewContract() {
    const {id: customerId} = seedCustomer();
    seedUnit({id: 'unit', propertyId: seedProperty().id});
    return renderScreen('ContractEdit', {customerId}, AS_MANAGER);
  }

  it('creates a contract with the chosen units and opening visits', async () => {
    const {user} = await renderNewContract();

    await user.press(
      await screen.findByRole('checkbox', {name: /Living room/}),
    );
    await pressControl(user, 'button', 'Increase Visits already used');
    await pressControl(user, 'button', 'Create contract');

    await screen.findByText('Contract created');
    expect(getApiCalls('createContract')[0].body).toEqual({
      customerId: 'customer',
      unitIds: ['unit'],
      startDate: '2027-04-12',
      endDate: null,
      visitsIncluded: 4,
      visitsUsed: 1,
    });
  });

  it('asks for a unit when none is chosen', async () => {
    const {user} = await renderNewContract();

    await pressControl(user, 'button', 'Create contract');

    expect(await screen.findByText('Choose at least one unit')).toBeVisible();
  });

  it('does not overwrite the visits used when an edit leaves them unchanged', async () => {
    const {user} = await renderScreen(
      'ContractEdit',
      {contractId: seedContract().id},
      AS_MANAGER,
    );

    await pressControl(user, 'button', 'Increase Visits included');
    await pressControl(user, 'button', 'Save');

    await screen.findByText('Contract saved');
    const [{body}] = getApiCalls('updateContract');
    expect([body.visitsIncluded, body.visitsUsed]).toEqual([5, undefined]);
  });
});
