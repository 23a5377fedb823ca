import {screen, waitFor} from '@testing-library/react-native';
import type {ServiceRequestDetail} from '../../../src/services/api';
import {
  buildExtraCharge,
  buildUnit,
  createErrorResponse,
  emitLiveEvent,
  getApiCalls,
  mockApi,
  setOnline,
} from '../../support';
import {renderAsEngineer, seedJob} from './support';

async function renderJob(fields: Partial<ServiceRequestDetail> = {}) {
  seedJob({id: 'job', ...fields});
  const view = await renderAsEngineer('RequestDetail', {requestId: 'job'});
  await screen.findByText('CS-10482');
  return view;
}

it('dials the customer when there is no site contact', async () => {
  const {pressButton, services} = await renderJob();

  await pressButton('Call');

  expect(services.links.openedLinks).toEqual([
    {type: 'dialer', phoneNumber: '+919845012345'},
  ]);
});

it.each([
  ['Call Tara', '+919845099999'],
  ['Call Meera', '+919845012345'],
])('with a site contact, "%s" dials %s', async (label, expectedPhoneNumber) => {
  const {pressButton, services} = await renderJob({
    contactName: 'Tara Sen',
    contactPhone: '+919845099999',
  });

  await pressButton(label);

  expect(services.links.openedLinks).toEqual([
    {type: 'dialer', phoneNumber: expectedPhoneNumber},
  ]);
});

it('opens directions to the pin of the property', async () => {
  const {pressButton, services} = await renderJob();

  await pressButton('Directions');

  expect(services.links.openedLinks).toEqual([
    {type: 'directions', destination: {lat: 12.9784, lng: 77.6408}},
  ]);
});

it('shows the last service and the notes of a unit', async () => {
  await renderJob({
    units: [
      buildUnit({
        lastServicedDate: '2027-01-16',
        notes: 'Needs a tall ladder.',
      }),
    ],
  });

  expect(screen.getByText(/last serviced 16 Jan/i)).toBeOnTheScreen();
  expect(screen.getByText('Needs a tall ladder.')).toBeOnTheScreen();
});

it('shows the amount to collect when an approved charge is unpaid', async () => {
  await renderJob({extraCharges: [buildExtraCharge({status: 'approved'})]});

  expect(
    screen.getByText('Today, 9 – 11 am · ₹850 to collect'),
  ).toBeOnTheScreen();
});

it('sends On the way after a confirmation that names the customer', async () => {
  const {pressButton} = await renderJob();

  await pressButton('On the way');
  await screen.findByText('On your way to Meera Rao?');
  await pressButton('Yes, on the way');

  await waitFor(() =>
    expect(getApiCalls('changeRequestStatus')).toMatchObject([
      {body: {status: 'on_the_way'}},
    ]),
  );
});

it('warns before On the way when the job is not for today', async () => {
  const {pressButton} = await renderJob({date: '2027-04-13'});

  await pressButton('On the way');

  expect(
    await screen.findByText(/\(Tomorrow, 9 – 11 am\) is not for today/),
  ).toBeOnTheScreen();
});

it('disables the status button when offline', async () => {
  const {services} = await renderJob();

  await setOnline(services, false);

  expect(screen.getByRole('button', {name: 'On the way'})).toBeDisabled();
});

it('replaces the job with Access denied when it is reassigned', async () => {
  await renderJob();
  mockApi('getRequest', () => createErrorResponse(403, 'forbidden'));

  await emitLiveEvent({type: 'request_changed', requestId: 'job'});

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText('Meera Rao')).toBeNull();
});
