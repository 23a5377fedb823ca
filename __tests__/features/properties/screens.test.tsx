import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  getApiCalls,
  mockApi,
  mockApiOnce,
  renderScreen,
  seedProperty,
  seedServiceRequest,
  seedUnit,
  store,
} from '../../support';
import {pressControl} from '../../support/pressControl';

async function renderFilledPropertyForm(ownerId?: string) {
  const role = ownerId ? 'dispatcher' : 'customer';
  const result = await renderScreen('PropertyEdit', {ownerId}, {role});
  await result.user.paste(screen.getByLabelText('Label'), 'Studio');
  await result.user.paste(screen.getByLabelText('Address'), '9 Hill Road');
  return result;
}

describe('Property edit', () => {
  it('does not save the initial centre of the map as a pin', async () => {
    const {user} = await renderFilledPropertyForm();

    await pressControl(user, 'button', 'Save');

    expect(await screen.findByText('Tap the map to set the pin')).toBeVisible();
    expect(store.properties).toEqual([]);
  });

  it('saves the position of the phone as the pin', async () => {
    const {user, services} = await renderFilledPropertyForm();
    services.location.coordinates = {lat: 12.9, lng: 77.5};

    await pressControl(user, 'button', 'Use my location');
    await pressControl(user, 'button', 'Save');

    await screen.findByRole('heading', {name: 'Studio'});
    expect(store.properties).toMatchObject([{lat: 12.9, lng: 77.5}]);
  });

  it('repeats the idempotency key on Retry', async () => {
    mockApiOnce('createProperty', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const {user} = await renderFilledPropertyForm();
    await pressControl(user, 'button', 'Use my location');
    await pressControl(user, 'button', 'Save');

    await pressControl(user, 'button', 'Retry');

    await screen.findByRole('heading', {name: 'Studio'});
    const keys = getApiCalls('createProperty').map(call =>
      call.headers.get('Idempotency-Key'),
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('offers Settings when the location permission is denied', async () => {
    const {user, services} = await renderScreen('PropertyEdit', {});
    services.location.failure = 'denied';

    await pressControl(user, 'button', 'Use my location');
    await pressControl(user, 'button', 'Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('saves a property for the caller when the office adds it', async () => {
    const {user} = await renderFilledPropertyForm('caller');

    fireEvent.press(screen.getByLabelText('Map'), {lat: 13, lng: 77});
    await pressControl(user, 'button', 'Save');

    await screen.findByRole('heading', {name: 'Studio'});
    expect(store.properties).toMatchObject([{ownerId: 'caller', lat: 13}]);
  });
});

describe('Property detail', () => {
  it('shows why a property with open requests cannot be deleted', async () => {
    mockApi('deleteProperty', () =>
      createErrorResponse(409, 'has_open_requests'),
    );
    const {user} = await renderScreen('PropertyDetail', {
      propertyId: seedProperty().id,
    });

    await pressControl(user, 'button', 'Delete property');
    await pressControl(user, 'button', 'Delete');

    expect(await screen.findByText(/This has open requests/)).toBeVisible();
  });

  it('returns to an empty Home after the only property is deleted', async () => {
    seedProperty({label: 'Studio'});
    const {user} = await renderScreen('Tabs', {screen: 'Home'});
    await pressControl(user, 'button', /Studio/);

    await pressControl(user, 'button', 'Delete property');
    await pressControl(user, 'button', 'Delete');

    expect(
      await screen.findByText('Add a property to get started'),
    ).toBeVisible();
  });
});

describe('Unit detail', () => {
  it('lists the work notes of this unit only', async () => {
    const unit = seedUnit({propertyId: seedProperty().id});
    seedServiceRequest({
      status: 'completed',
      unitIds: [unit.id],
      workNotes: 'Cleaned the filters.',
    });
    seedServiceRequest({status: 'completed', workNotes: 'Refilled the gas.'});

    await renderScreen('UnitDetail', {unitId: unit.id});

    expect(await screen.findByText(/Cleaned the filters/)).toBeOnTheScreen();
    expect(screen.queryByText(/Refilled the gas/)).not.toBeOnTheScreen();
  });

  it('marks a missed visit in the history', async () => {
    const unit = seedUnit({propertyId: seedProperty().id});
    seedServiceRequest({
      status: 'completed',
      outcome: 'no_access',
      unitIds: [unit.id],
    });

    await renderScreen('UnitDetail', {unitId: unit.id});

    expect(await screen.findByText('Visit missed')).toBeOnTheScreen();
  });

  it('clears the capacity when its field is emptied', async () => {
    const unit = seedUnit({propertyId: seedProperty().id, capacityTons: 1.5});
    const {user} = await renderScreen('UnitDetail', {unitId: unit.id});
    await pressControl(user, 'button', 'Edit unit');

    await user.clear(await screen.findByLabelText('Capacity'));
    await pressControl(user, 'button', 'Save');

    await waitFor(() =>
      expect(getApiCalls('updateUnit')).toMatchObject([
        {body: {capacityTons: null}},
      ]),
    );
  });
});
