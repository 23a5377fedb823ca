import {screen, waitFor} from '@testing-library/react-native';
import {getApiCalls, renderScreen, seedServiceType} from '../../support';
import {pressControl} from '../../support/pressControl';

function renderEditScreen(locale: 'en' | 'fr') {
  const {id} = seedServiceType({basePrice: 250_000});
  return renderScreen(
    'ServiceTypeEdit',
    {serviceTypeId: id},
    {role: 'manager', profile: {locale}},
  );
}

async function waitForSavedPrice() {
  await waitFor(() => expect(getApiCalls('updateServiceType')).toHaveLength(1));
  return getApiCalls('updateServiceType')[0].body.basePrice;
}

it('keeps the amount of a price that is saved as displayed', async () => {
  const {user} = await renderEditScreen('en');
  await screen.findByDisplayValue('2500');

  await pressControl(user, 'button', 'Save');

  expect(await waitForSavedPrice()).toBe(250_000);
});

it.each([
  ['2,500.00', 'en', 250_000, 'Price per unit', 'Save'],
  ['19.99', 'en', 1999, 'Price per unit', 'Save'],
  ['19,99', 'fr', 1999, 'Prix par appareil', 'Enregistrer'],
] as const)(
  'saves %s in locale %s as %d minor units',
  async (text, locale, expectedAmount, fieldLabel, saveLabel) => {
    const {user} = await renderEditScreen(locale);

    await user.paste(await screen.findByLabelText(fieldLabel), text);
    await pressControl(user, 'button', saveLabel);

    expect(await waitForSavedPrice()).toBe(expectedAmount);
  },
);

it('lists a new service with its prices after it is saved', async () => {
  const {user} = await renderScreen('ServiceTypes', undefined, {
    role: 'manager',
  });
  await pressControl(user, 'button', 'Add service');

  await user.paste(await screen.findByLabelText('Name'), 'Deep clean');
  await user.paste(screen.getByLabelText('Price per unit'), '699');
  await user.paste(screen.getByLabelText('Visit charge'), '0');
  await pressControl(user, 'button', 'Save');

  expect(await screen.findByText('₹699 per unit')).toBeVisible();
  expect(screen.getByText('No visit charge')).toBeVisible();
});

it('asks for a first service when only built-in ones exist', async () => {
  seedServiceType({kind: 'contract_visit'});

  await renderScreen('ServiceTypes', undefined, {role: 'manager'});

  expect(await screen.findByText('Add your first service')).toBeVisible();
});
