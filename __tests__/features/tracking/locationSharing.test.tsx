import {act, screen, waitFor} from '@testing-library/react-native';
import type {FakeServices} from '../../../dev/fakes';
import {setSharedJob} from '../../../dev/fakes/api/handlers/tracking';
import {SignOutButton} from '../../../src/features/auth';
import {
  LocationSharingBanner,
  LocationSharingProvider,
} from '../../../src/features/tracking';
import {
  advanceTime,
  buildServiceRequest,
  createErrorResponse,
  createFakeServices,
  createNetworkError,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  renderComponent,
  renderScreen,
  setAppState,
} from '../../support';

const JOB = buildServiceRequest({status: 'on_the_way'});
const POSITION = {lat: 12.95, lng: 77.62};
const SHARING_MESSAGE = 'Sharing your location until you start';
const REFETCH_MS = 500;

function renderBanner(services = createFakeServices()) {
  return renderComponent(
    <LocationSharingProvider>
      <LocationSharingBanner serviceRequest={JOB} />
      <SignOutButton />
    </LocationSharingProvider>,
    {role: 'engineer', services},
  );
}

async function renderWhileSharing() {
  setSharedJob(JOB.id);
  const result = await renderBanner();
  await waitFor(() => expect(result.services.location.sharing).not.toBeNull());
  return result;
}

function renderWithPermissionDenied() {
  const services = createFakeServices();
  services.location.failure = 'denied';
  setSharedJob(JOB.id);
  return renderBanner(services);
}

async function emitPosition({location}: FakeServices) {
  await act(async () => location.emitPosition(POSITION));
  await advanceTime(REFETCH_MS);
}

async function changeSharedJob(requestId: string | null) {
  setSharedJob(requestId);
  await emitLiveEvent({type: 'request_changed', requestId: JOB.id});
  await advanceTime(REFETCH_MS);
}

it('sends positions after a cold start, from a screen other than the job', async () => {
  setSharedJob(JOB.id);
  const {services} = await renderScreen(
    'Tabs',
    {screen: 'Account'},
    {role: 'engineer'},
  );

  await emitPosition(services);

  expect(getApiCalls('reportLocation')).toMatchObject([
    {body: {lat: 12.95, lng: 77.62}},
  ]);
});

it('does not track the engineer of a job that was already on the way', async () => {
  const {services} = await renderBanner();

  await screen.findByText('This customer cannot follow your trip');
  expect(services.location.sharing).toBeNull();
});

it('starts on "Share my location"', async () => {
  const {user, services} = await renderBanner();

  await user.press(
    await screen.findByRole('button', {name: 'Share my location'}),
  );

  await screen.findByText(SHARING_MESSAGE);
  expect(services.location.sharing).not.toBeNull();
});

it('waits for the foreground before it starts', async () => {
  const {services} = await renderBanner();
  await setAppState('background');
  await changeSharedJob(JOB.id);
  expect(services.location.sharing).toBeNull();

  await setAppState('active');

  expect(services.location.sharing).not.toBeNull();
});

it('continues in the background after a position is lost', async () => {
  mockApi('reportLocation', createNetworkError);
  const {services} = await renderWhileSharing();
  await setAppState('background');

  await emitPosition(services);
  await emitPosition(services);

  expect(getApiCalls('reportLocation')).toHaveLength(2);
});

it('stops when the job is started', async () => {
  const {services} = await renderWhileSharing();

  await changeSharedJob(null);

  expect(services.location.sharing).toBeNull();
});

it('stops when the server refuses a position after a reassignment', async () => {
  const {services} = await renderWhileSharing();
  setSharedJob(null);
  mockApi('reportLocation', () =>
    createErrorResponse(409, 'not_sharing_location'),
  );

  await emitPosition(services);

  expect(services.location.sharing).toBeNull();
});

it('continues after a refusal when the server has a shared job again', async () => {
  const {services} = await renderWhileSharing();
  mockApi('reportLocation', () =>
    createErrorResponse(409, 'not_sharing_location'),
  );

  await emitPosition(services);

  expect(services.location.sharing).not.toBeNull();
});

it('stops on sign-out', async () => {
  const {user, services} = await renderWhileSharing();

  await user.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(services.location.sharing).toBeNull();
});

describe('with permission denied', () => {
  it('offers the Settings shortcut', async () => {
    const {user, services} = await renderWithPermissionDenied();

    await user.press(
      await screen.findByRole('button', {name: 'Open Settings'}),
    );

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('does not prompt again on return to the foreground', async () => {
    const {services} = await renderWithPermissionDenied();
    const startSharing = jest.spyOn(services.location, 'startSharing');

    await setAppState('active');

    expect(startSharing).not.toHaveBeenCalled();
  });

  it('starts once it has been granted in Settings', async () => {
    const {services} = await renderWithPermissionDenied();

    services.location.failure = null;
    await setAppState('active');

    expect(await screen.findByText(SHARING_MESSAGE)).toBeVisible();
  });
});
