import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {seedContract} from '../../../dev/fakes/api/handlers/contracts';
import {
  createErrorResponse,
  getApiCalls,
  mockApiOnce,
  renderScreen,
  seedProperty,
  seedUnit,
  setOnline,
} from '../../support';
import {pressControl} from '../../support/pressControl';
import {renderProblemStep, renderScheduleStep, seedCatalog} from './support';

const getDescriptionInput = () => screen.getByLabelText('Problem description');
const getLastQuoteBody = () => getApiCalls('createQuote').at(-1)?.body;

describe('step 1', () => {
  it('preselects the only unit, and the service that was tapped on Home', async () => {
    seedCatalog();
    const {user} = await renderScreen('Tabs', {screen: 'Home'});

    await pressControl(user, 'button', /AC repair/);

    expect(
      await screen.findByRole('checkbox', {name: /Living room/}),
    ).toBeChecked();
    expect(screen.getByRole('radio', {name: /AC repair/})).toBeChecked();
    expect(await screen.findByText('Includes ₹200 visit charge')).toBeVisible();
  });

  it('disables Continue until one of several units is chosen', async () => {
    const {property, serviceType} = seedCatalog();
    seedUnit({propertyId: property.id, roomLabel: 'Study'});

    await renderScreen('NewRequest', {serviceTypeId: serviceType.id});

    expect(
      await screen.findByRole('button', {name: 'Continue'}),
    ).toBeDisabled();
  });

  it('offers to call the office when no service can be booked', async () => {
    seedProperty();
    const {user, services} = await renderScreen('NewRequest');

    await pressControl(user, 'button', 'Call');

    expect(services.links.openedLinks).toEqual([
      {type: 'dialer', phoneNumber: '+918040001234'},
    ]);
  });

  it('selects an added unit as well as the preselected one', async () => {
    seedCatalog();
    const {user} = await renderScreen('NewRequest');

    await pressControl(user, 'button', 'Add unit');
    await user.paste(
      screen.getByLabelText('Location in the building'),
      'Study',
    );
    await user.paste(screen.getByLabelText('Brand'), 'LG');
    await pressControl(user, 'button', 'Save');

    expect(await screen.findByRole('checkbox', {name: /Study/})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: /Living room/})).toBeChecked();
  });

  it('offers the rest of a long unit list in a sheet', async () => {
    const {property} = seedCatalog();
    for (const roomLabel of ['Hall', 'Study', 'Kitchen', 'Nursery', 'Attic']) {
      seedUnit({propertyId: property.id, roomLabel});
    }
    const {user} = await renderScreen('NewRequest');

    await pressControl(user, 'button', /All 6 units/);
    await pressControl(user, 'checkbox', /Attic/);
    await pressControl(user, 'button', 'Done');

    expect(await screen.findByText('1 selected · Attic')).toBeVisible();
  });

  it('offers a long property list in a sheet', async () => {
    for (const label of ['Home', 'Studio', 'Shop', 'Clinic', 'Cabin']) {
      seedUnit({
        propertyId: seedProperty({label}).id,
        roomLabel: `${label} hall`,
      });
    }
    const {user} = await renderScreen('NewRequest');

    await pressControl(user, 'button', 'Change property');
    await pressControl(user, 'radio', /Cabin/);

    expect(
      await screen.findByRole('checkbox', {name: /Cabin hall/}),
    ).toBeChecked();
  });

  it('selects an added property', async () => {
    seedCatalog();
    const {user} = await renderScreen('NewRequest');

    await pressControl(user, 'button', 'Add property');
    await user.paste(screen.getByLabelText('Label'), 'Studio');
    await user.paste(screen.getByLabelText('Address'), '9 Hill Road');
    await pressControl(user, 'button', 'Use my location');
    await pressControl(user, 'button', 'Save');

    expect(await screen.findByRole('radio', {name: 'Studio'})).toBeChecked();
  });

  it('selects the unit from whose screen it was opened', async () => {
    const {id} = seedUnit({
      propertyId: seedCatalog().property.id,
      roomLabel: 'Study',
    });
    const {user} = await renderScreen('UnitDetail', {unitId: id});

    await pressControl(user, 'button', 'Book a service');

    expect(
      await screen.findByRole('checkbox', {checked: true}),
    ).toHaveTextContent(/Study/);
  });

  it('replaces the units of an abandoned draft when opened from a unit', async () => {
    const {id} = seedUnit({
      propertyId: seedCatalog().property.id,
      roomLabel: 'Study',
    });
    const {user} = await renderScreen('UnitDetail', {unitId: id});
    await pressControl(user, 'button', 'Book a service');
    await pressControl(user, 'checkbox', /Living room/);
    await pressControl(user, 'button', 'Back');

    await pressControl(user, 'button', 'Book a service');

    expect(
      await screen.findByRole('checkbox', {name: /Living room/}),
    ).not.toBeChecked();
  });

  it('points out a contract that covers the chosen unit', async () => {
    seedContract({unitIds: [seedCatalog().unit.id]});

    await renderScreen('NewRequest');

    expect(
      await screen.findByText('A contract covers this unit'),
    ).toBeVisible();
  });
});

describe('step 2', () => {
  beforeEach(() => {
    seedCatalog();
  });

  it('adds the sentence of a symptom after the typed text', async () => {
    const {user} = await renderProblemStep();
    await user.paste(getDescriptionInput(), 'Since Monday.');

    await pressControl(user, 'checkbox', 'Leaking water');

    expect(getDescriptionInput()).toHaveDisplayValue(
      'Since Monday. The AC is leaking water.',
    );
  });

  it('refuses a description of 9 characters after trimming', async () => {
    const {user} = await renderProblemStep();
    await user.paste(getDescriptionInput(), ' Too short ');

    await pressControl(user, 'button', 'Continue');

    expect(screen.getByText('Use at least 10 characters')).toBeVisible();
  });

  it('enables Continue when a failed upload succeeds on Retry', async () => {
    mockApiOnce('uploadPhoto', () =>
      createErrorResponse(500, 'internal_error'),
    );
    const {user} = await renderProblemStep();
    await pressControl(user, 'button', 'Take photo');

    await pressControl(user, 'button', 'Retry');

    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled(),
    );
  });

  it('restores the description and the photos after a restart', async () => {
    const {user, restartApp} = await renderProblemStep();
    await user.paste(getDescriptionInput(), 'It drips after an hour.');
    await pressControl(user, 'button', 'Take photo');

    await restartApp();
    await pressControl(user, 'button', 'Continue');

    expect(getDescriptionInput()).toHaveDisplayValue('It drips after an hour.');
    expect(screen.getByText('1 of 5')).toBeVisible();
  });
});

describe('step 3', () => {
  it('quotes with the contract when its visit is used', async () => {
    const contract = seedContract({unitIds: [seedCatalog().unit.id]});
    const {user} = await renderScheduleStep();

    await pressControl(user, 'switch', /Use a contract visit/);

    await waitFor(() =>
      expect(getLastQuoteBody()?.contractId).toBe(contract.id),
    );
  });

  it('repeats the chosen slot above Confirm & pay', async () => {
    seedCatalog();

    await renderScheduleStep();

    expect(screen.getByText('Today, 9 – 11 am')).toBeVisible();
  });

  it('disables Confirm & pay with a message when offline', async () => {
    seedCatalog();
    const {services} = await renderScheduleStep();

    await setOnline(services, false);

    expect(screen.getByRole('button', {name: 'Confirm & pay'})).toBeDisabled();
    expect(screen.getByText('Connect to the internet to book')).toBeVisible();
  });
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it('returns to the previous step on the back button', async () => {
    seedCatalog();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderProblemStep();
    const [, newestListener] = addListener.mock.lastCall ?? [];

    await act(async () =>
      newestListener?.({type: 'hardwareBackPress', timeStamp: 0}),
    );

    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });
});
