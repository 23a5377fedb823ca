import {Linking, Platform, Share} from 'react-native';
import {linkService} from '../../../src/services/native/links.service';

const openURL = jest.mocked(Linking.openURL);

it('opens the dialer with the phone number', async () => {
  await linkService.openDialer('+919876543210');

  expect(openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

it.each([
  ['ios', 'sms:+919876543210&body=A%26B%20%231'],
  ['android', 'sms:+919876543210?body=A%26B%20%231'],
])('encodes the SMS body on %s', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await linkService.composeSms('+919876543210', 'A&B #1');

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=12.97,-77.6&dirflg=d'],
  ['android', 'geo:12.97,-77.6?q=12.97,-77.6'],
])(
  'opens the map app at the destination on %s',
  async (platform, expectedUrl) => {
    Platform.OS = platform;

    await linkService.openDirections({lat: 12.97, lng: -77.6});

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

it.each([
  'upi://pay?pa=firm@bank',
  'intent://pay?pa=firm@bank#Intent;scheme=upi;package=com.example.bank;end',
  'intent:upi://pay?pa=firm@bank#Intent;package=com.example.bank;end',
])('opens the bank app for %s', async url => {
  await linkService.openUrl(url);

  expect(openURL).toHaveBeenLastCalledWith('upi://pay?pa=firm@bank');
});

it("opens an intent's fallback URL when no app handles its scheme", async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await linkService.openUrl(
    'intent://pay#Intent;scheme=upi;S.browser_fallback_url=https%3A%2F%2Fbank.example%2Fpay;end',
  );

  expect(openURL).toHaveBeenLastCalledWith('https://bank.example/pay');
});

it('rejects when no app handles an intent that has no fallback URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(
    linkService.openUrl('intent://pay#Intent;scheme=upi;end'),
  ).rejects.toThrow('No Activity found');
});

it('shares text through the system share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'dismissedAction'});

  await linkService.shareText('Pay here');

  expect(share).toHaveBeenCalledWith({message: 'Pay here'});
});
