import {screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  getApiCalls,
  mockApi,
  mockApiOnce,
} from '../../support';
import {renderAsEngineer, seedJob} from './support';

function renderCompletion() {
  const {id} = seedJob({
    status: 'in_progress',
    allowedTransitions: ['completed'],
  });
  return renderAsEngineer('CompleteJob', {requestId: id});
}

async function renderFilledCompletion() {
  const view = await renderCompletion();
  await view.user.press(
    await screen.findByRole('radio', {name: 'Needs another visit'}),
  );
  await view.user.paste(
    screen.getByLabelText('Work notes'),
    'Ordered a new fan.',
  );
  await view.pressButton('Take photo');
  await screen.findByRole('button', {name: 'Remove photo 1'});
  return view;
}

it('does not complete the job without work notes', async () => {
  const {pressButton} = await renderCompletion();

  await pressButton('Complete job');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(getApiCalls('changeRequestStatus')).toEqual([]);
});

it('sends the outcome, the notes and the photo', async () => {
  mockApi('uploadPhoto', () => ({
    key: 'photo-key',
    url: 'https://media.coolside.test/photo-key',
  }));
  const {pressButton} = await renderFilledCompletion();

  await pressButton('Complete job');
  await screen.findByText('Visit recorded');

  expect(getApiCalls('changeRequestStatus')[0].body).toEqual({
    status: 'completed',
    outcome: 'follow_up_required',
    workNotes: 'Ordered a new fan.',
    afterPhotoKeys: ['photo-key'],
  });
});

it('restores the draft after a restart', async () => {
  const {restartApp} = await renderFilledCompletion();

  await restartApp();

  expect(
    await screen.findByDisplayValue('Ordered a new fan.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', {name: 'Needs another visit'}),
  ).toBeChecked();
  expect(
    screen.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeOnTheScreen();
});

it('uploads a photo again when the server no longer has it', async () => {
  mockApiOnce('changeRequestStatus', () =>
    createErrorResponse(422, 'photo_unavailable'),
  );
  const {pressButton} = await renderFilledCompletion();

  await pressButton('Complete job');

  await waitFor(() => expect(getApiCalls('uploadPhoto')).toHaveLength(2));
});

it('confirms the completion when it was saved although the response failed', async () => {
  const job = seedJob({status: 'in_progress'});
  mockApi('changeRequestStatus', () => {
    Object.assign(job, {status: 'completed', outcome: 'resolved'});
    return createErrorResponse(504, 'internal_error');
  });
  const {user, pressButton} = await renderAsEngineer('CompleteJob', {
    requestId: job.id,
  });
  await user.paste(await screen.findByLabelText('Work notes'), 'Cleaned.');

  await pressButton('Complete job');

  expect(await screen.findByText('Job done')).toBeOnTheScreen();
});
