import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReportService} from '../platform';

const STACK_FRAME_PATTERN = /^ +at .+$/gm;

/** Requires the Firebase configuration file. Also installs Crashlytics' handler for uncaught errors. */
export function createCrashReportService(): CrashReportService {
  const crashlytics = getCrashlytics();
  return {recordError: error => recordError(crashlytics, redactError(error))};
}

function redactError({name, message, stack = ''}: Error): Error {
  const frames =
    stack.replace(`: ${message}`, '').match(STACK_FRAME_PATTERN) ?? [];
  const redactedError = new Error(name);
  redactedError.stack = [name, ...frames].join('\n');
  return redactedError;
}
