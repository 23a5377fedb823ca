import {screen} from '@testing-library/react-native';
import {seedLocation} from '../../../dev/fakes/api/handlers/tracking';
import {LiveTrackingSection} from '../../../src/features/tracking';
import type {ServiceRequestDetail} from '../../../src/services/api';
import {
  advanceTime,
  apiCalls,
  emitLiveEvent,
  renderComponent,
  renderScreen,
  seedServiceRequest,
  START_TIME,
} from '../../support';

const REFETCH_MS = 500;

const findPin = (name: string | RegExp) => screen.findByRole('button', {name});
const listPinLabels = () =>
  screen
    .queryAllByLabelText(/^(CS-|Position of)/)
    .map(pin => pin.props.accessibilityLabel);

function seedJobAtLatitude(lat: number, fields: Partial<ServiceRequestDetail>) {
  seedServiceRequest(fields).property.lat = lat;
}

function seedTrip() {
  return seedServiceRequest({
    status: 'on_the_way',
    engineerId: 'engineer',
    engineerName: 'Arun Kumar',
  });
}

/** The position is 3.9 km from the property. */
function seedTrackedTrip() {
  const trip = seedTrip();
  seedLocation({requestId: trip.id});
  return trip;
}

/** The position is 1.0 km from the property. */
async function emitCloserPosition(requestId: string) {
  await emitLiveEvent({
    type: 'location_changed',
    requestId,
    engineerId: 'engineer',
    location: {lat: 12.9694, lng: 77.6408, at: START_TIME},
  });
  await advanceTime(REFETCH_MS);
}

describe("the customer's map", () => {
  it('shows the distance and the age of the position', async () => {
    await renderComponent(
      <LiveTrackingSection serviceRequest={seedTrackedTrip()} />,
    );

    await advanceTime(65_000);

    expect(screen.getByText('3.9 km away · updated 1 min ago')).toBeVisible();
  });

  it('applies a new position without an API call', async () => {
    const trip = seedTrackedTrip();
    await renderComponent(<LiveTrackingSection serviceRequest={trip} />);
    const callCount = apiCalls.length;

    await emitCloserPosition(trip.id);

    expect(screen.getByText('1.0 km away · updated just now')).toBeVisible();
    expect(apiCalls).toHaveLength(callCount);
  });

  it('ignores a position for another request', async () => {
    await renderComponent(<LiveTrackingSection serviceRequest={seedTrip()} />);

    await emitCloserPosition('other-request');

    expect(screen.getByText('Live location unavailable')).toBeVisible();
  });

  it('shows "Live location unavailable" after 120 seconds without a position', async () => {
    await renderComponent(
      <LiveTrackingSection serviceRequest={seedTrackedTrip()} />,
    );
    await findPin('Engineer’s position');

    await advanceTime(125_000);

    expect(screen.getByText('Live location unavailable')).toBeVisible();
    expect(screen.queryByLabelText('Engineer’s position')).toBeNull();
  });
});

describe('the staff map', () => {
  const renderMap = () =>
    renderScreen('Tabs', {screen: 'Map'}, {role: 'dispatcher'});

  it.each([
    [
      'All today',
      [
        'CS-3 · Meera Rao · Done',
        'CS-10482 · Meera Rao · On the way',
        'CS-1 · Meera Rao · Unassigned',
        'CS-2 · Meera Rao · Overdue',
        'Position of Arun Kumar',
      ],
    ],
    ['Unassigned', ['CS-1 · Meera Rao · Unassigned']],
    [
      'Engineers',
      ['CS-10482 · Meera Rao · On the way', 'Position of Arun Kumar'],
    ],
  ])('shows the pins of the filter %s', async (name, expectedLabels) => {
    seedJobAtLatitude(12.91, {reference: 'CS-1', status: 'pending'});
    seedJobAtLatitude(12.92, {
      reference: 'CS-2',
      status: 'assigned',
      date: '2027-04-11',
    });
    seedJobAtLatitude(12.93, {reference: 'CS-3', status: 'completed'});
    seedTrackedTrip();
    const {user} = await renderMap();

    await user.press(screen.getByRole('radio', {name}));

    expect(listPinLabels()).toEqual(expectedLabels);
  });

  it('adds an engineer at their first position without an API call', async () => {
    const {id} = seedTrip();
    await renderMap();
    const callCount = apiCalls.length;

    await emitCloserPosition(id);

    expect(await findPin('Position of Arun Kumar')).toBeVisible();
    expect(apiCalls).toHaveLength(callCount);
  });

  it("keeps the selected engineer's distance current", async () => {
    const {id} = seedTrackedTrip();
    const {user} = await renderMap();
    await user.press(await findPin('Position of Arun Kumar'));

    await emitCloserPosition(id);

    expect(screen.getByText('1.0 km to go · just now')).toBeVisible();
  });

  it('gives two properties one pin when they are 11 m apart', async () => {
    seedJobAtLatitude(12.9, {reference: 'CS-1'});
    seedJobAtLatitude(12.9001, {reference: 'CS-2'});

    await renderMap();

    expect(listPinLabels()).toEqual([
      'CS-1 · Meera Rao · Unassigned · Job 1 of 2 here',
    ]);
  });

  it('shows the second job of a shared pin on "Next job"', async () => {
    seedServiceRequest({reference: 'CS-1'});
    seedServiceRequest({reference: 'CS-2', customerName: 'Ravi Iyer'});
    const {user} = await renderMap();
    await user.press(await findPin(/CS-1/));

    await user.press(screen.getByRole('button', {name: 'Next job'}));

    expect(screen.getByText('Ravi Iyer')).toBeVisible();
  });

  it('loads every page of jobs', async () => {
    Array.from({length: 45}, () => seedServiceRequest());

    await renderMap();

    expect(await screen.findByText('45 jobs on the map')).toBeVisible();
  });
});
