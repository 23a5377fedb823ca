import {screen, waitFor} from '@testing-library/react-native';
import {seedContract} from '../../../dev/fakes/api/handlers/contracts';
import type {ServiceRequestDetail} from '../../../src/services/api';
import {buildServiceType, getApiCalls} from '../../support';
import {renderRequest} from './support';

const MISSED_VISIT: Partial<ServiceRequestDetail> = {
  status: 'completed',
  outcome: 'no_access',
  needsFollowUp: true,
};

describe('for the customer', () => {
  it('explains an expired request and offers Book again', async () => {
    await renderRequest({
      status: 'cancelled',
      cancellationReason: 'payment_timeout',
    });

    expect(screen.getByText('This request expired')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Book again'})).toBeEnabled();
  });

  it('says that the refund of a cancelled request is pending', async () => {
    await renderRequest({
      status: 'cancelled',
      refund: {status: 'pending', refundedAt: null},
    });

    expect(screen.getByText('Refund pending')).toBeOnTheScreen();
  });

  it.each([
    ['standard', 'NewRequest'],
    ['contract_visit', 'ScheduleVisit'],
  ] as const)(
    'books a %s request with a contractId again in %s',
    async (kind, expectedRouteName) => {
      const {pressButton, navigation} = await renderRequest({
        status: 'cancelled',
        contractId: seedContract().id,
        service: buildServiceType({kind}),
      });

      await pressButton('Book again');

      expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
    },
  );

  it('opens a photo full screen with its caption', async () => {
    const {pressButton} = await renderRequest({
      status: 'completed',
      workNotes: 'Cleaned the filters.',
      photos: [{key: 'before', url: 'https://coolside.test/before.jpg'}],
      afterPhotos: [{key: 'after', url: 'https://coolside.test/after.jpg'}],
    });

    await pressButton('Open photo 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('After')).toBeOnTheScreen();
  });

  it('sends the rating with its comment', async () => {
    const {pressButton, user} = await renderRequest({
      status: 'completed',
      outcome: 'resolved',
    });

    await user.press(screen.getByRole('radio', {name: '4 stars'}));
    await user.paste(screen.getByLabelText(/Comment/), ' Very tidy. ');
    await pressButton('Send rating');

    await waitFor(() =>
      expect(getApiCalls('rateRequest')).toMatchObject([
        {body: {rating: 4, comment: 'Very tidy.'}},
      ]),
    );
  });

  it('does not describe a missed visit as done', async () => {
    await renderRequest(MISSED_VISIT);

    expect(screen.getByText('We missed you')).toBeOnTheScreen();
    expect(screen.queryByText('Job done')).toBeNull();
  });

  it('offers Call office instead of Book again while a free follow-up is due', async () => {
    await renderRequest(MISSED_VISIT);

    expect(screen.getByRole('button', {name: 'Call office'})).toBeEnabled();
    expect(screen.queryByRole('button', {name: 'Book again'})).toBeNull();
  });

  it('has one Call office button after a missed visit', async () => {
    await renderRequest({...MISSED_VISIT, engineerName: 'Arun'});

    expect(screen.getAllByRole('button', {name: 'Call office'})).toHaveLength(
      1,
    );
  });
});

describe('for the office', () => {
  it('starts a follow-up from a missed visit', async () => {
    const {pressButton, navigation} = await renderRequest(
      MISSED_VISIT,
      'dispatcher',
    );

    await pressButton('Book a follow-up');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NewRequest',
      params: {followUpOfId: 'request'},
    });
  });

  it('dismisses a follow-up after confirmation', async () => {
    const {pressButton} = await renderRequest(MISSED_VISIT, 'dispatcher');

    await pressButton('Dismiss');
    await screen.findByText('Dismiss follow-up?');
    await pressButton('Dismiss');

    expect(
      await screen.findByText('No follow-up visit is planned.'),
    ).toBeOnTheScreen();
  });
});
