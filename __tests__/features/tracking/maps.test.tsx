import {screen} from '@testing-library/react-native';
import {seedLocation} from '../../../dev/fakes/api/handlers/tracking';
import {LiveTrackingSection} from '../../../src/features/tracking';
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
    seedServiceRequest({reference: 'CS-1', status: 'pending'});
    seedServiceRequest({
      reference: 'CS-2',
      status: 'assigned',
      date: '2027-04-11',
    });
    seedServiceRequest({reference: 'CS-3', status: 'completed'});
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

  it('reaches the second of two jobs at one property', async () => {
    const {propertyId} = seedServiceRequest({reference: 'CS-1'});
    seedServiceRequest({reference: 'CS-2', propertyId});
    const {user} = await renderMap();
    await user.press(await findPin(/CS-1/));

    await user.press(screen.getByRole('button', {name: 'Next job'}));

    expect(screen.getByText('Meera Rao · CS-2')).toBeVisible();
  });

  it('loads every page of jobs', async () => {
    Array.from({length: 45}, () =>
      seedServiceRequest({propertyId: 'property'}),
    );

    await renderMap();

    expect(await screen.findByText('45 jobs on the map')).toBeVisible();
  });
});
