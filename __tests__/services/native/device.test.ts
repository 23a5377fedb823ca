import BootSplash from 'react-native-bootsplash';
import {trigger} from 'react-native-haptic-feedback';
import {
  hapticService,
  languageService,
  splashService,
} from '../../../src/services/native/device.service';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'fr-CA'}, {languageTag: 'en-US'}],
}));

it("returns the language tags in the user's order", () => {
  expect(languageService.getLanguageTags()).toEqual(['fr-CA', 'en-US']);
});

it("maps success to the system's notification haptic", () => {
  hapticService.trigger('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

it('fades out the launch screen', async () => {
  await splashService.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
