import {recordError} from '@react-native-firebase/crashlytics';
import {createCrashReportService} from '../../../src/services/native/crashReports.service';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const FRAME = '    at HomeScreen (address at index.android.bundle:1:2345)';

function getReportedError(message, stack) {
  createCrashReportService().recordError(
    Object.assign(new TypeError(message), {stack}),
  );
  return jest.mocked(recordError).mock.lastCall[1];
}

it('replaces the message with the name of the error', () => {
  expect(
    getReportedError('Meera Rao', `TypeError: Meera Rao\n${FRAME}`).message,
  ).toBe('TypeError');
});

it('keeps only the frames of the stack, even when the message resembles one', () => {
  const message = 'Meera Rao\n  at 14 Lake View Road';

  expect(
    getReportedError(message, `TypeError: ${message}\n${FRAME}`).stack,
  ).toBe(`TypeError\n${FRAME}`);
});

it('reports an error that has no stack', () => {
  expect(getReportedError('Meera Rao', undefined).stack).toBe('TypeError');
});
