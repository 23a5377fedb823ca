import {screen} from '@testing-library/react-native';
import {
  renderScreen,
  seedProperty,
  seedServiceRequest,
  seedUnit,
  setOnline,
} from '../../support';

const renderHome = () => renderScreen('Tabs', {screen: 'Home'});

it('shows an active request with its status', async () => {
  seedProperty();
  seedServiceRequest({status: 'assigned'});

  await renderHome();

  expect(await screen.findByText('Assigned')).toBeVisible();
});

it('says that nothing is active when every request is closed', async () => {
  seedProperty();
  seedServiceRequest({status: 'completed'});

  await renderHome();

  expect(await screen.findByText('No active requests')).toBeVisible();
});

it('counts the units that are due for a service', async () => {
  const {id: propertyId} = seedProperty();
  seedUnit({propertyId, lastServicedDate: '2026-06-01'});
  seedUnit({propertyId, lastServicedDate: '2027-03-01'});

  await renderHome();

  expect(await screen.findByText('1 unit due for a service')).toBeVisible();
});

it('disables New request when offline', async () => {
  seedProperty();
  const {services} = await renderHome();

  await setOnline(services, false);

  expect(screen.getByRole('button', {name: 'New request'})).toBeDisabled();
});
