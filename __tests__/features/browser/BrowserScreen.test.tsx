import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../support';

const RECEIPT = {url: 'https://firm.test/receipt', title: 'Receipt'};

const getWebView = () => screen.getByLabelText('Receipt');

it('shows a skeleton until the page loads', async () => {
  await renderScreen('Browser', RECEIPT);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  fireEvent(getWebView(), 'load');

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('loads the page again on Retry', async () => {
  const {user} = await renderScreen('Browser', RECEIPT);
  fireEvent(getWebView(), 'error');

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(getWebView()).toHaveTextContent('https://firm.test/receipt');
});

it('opens a phone link outside the web view', async () => {
  const {services} = await renderScreen('Browser', RECEIPT);

  const isLoaded = fireEvent(getWebView(), 'navigate', 'tel:+918040001234');

  expect(isLoaded).toBe(false);
  expect(services.links.openedLinks).toEqual([
    {type: 'url', url: 'tel:+918040001234'},
  ]);
});

it('loads an inline frame in the web view', async () => {
  await renderScreen('Browser', RECEIPT);

  expect(fireEvent(getWebView(), 'navigate', 'about:srcdoc')).toBe(true);
});

it('shares the URL when canShare is set', async () => {
  const {user, services} = await renderScreen('Browser', {
    ...RECEIPT,
    canShare: true,
  });

  await user.press(screen.getByRole('button', {name: 'Share'}));

  expect(services.links.openedLinks).toEqual([
    {type: 'share', text: 'https://firm.test/receipt'},
  ]);
});

it('offers no Share button by default', async () => {
  await renderScreen('Browser', RECEIPT);

  expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
});
