// Usage: node scripts/check-release-config.mjs ios|android
// Xcode and Gradle run this before a release build, which would otherwise succeed and crash at launch.
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

const REQUIREMENTS = {
  ios: {settings: [], variables: [], files: ['ios/GoogleService-Info.plist']},
  android: {
    settings: ['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_MAPS_API_KEY'],
    variables: [
      'ANDROID_KEYSTORE_FILE',
      'ANDROID_KEYSTORE_PASSWORD',
      'ANDROID_KEY_ALIAS',
      'ANDROID_KEY_PASSWORD',
    ],
    files: ['android/app/google-services.json'],
  },
};

function findProblems({settings, variables, files}) {
  const envFile = process.env.ENVFILE || '.env';
  const values = existsSync(envFile)
    ? parseEnv(readFileSync(envFile, 'utf8'))
    : {};
  const hasHttpsUrl = /^https:\/\/\S+$/.test(values.API_BASE_URL ?? '');
  return [
    ...(hasHttpsUrl
      ? []
      : [
          `API_BASE_URL in ${envFile} must be an https URL: value=${values.API_BASE_URL ?? ''}`,
        ]),
    ...settings
      .filter(name => !values[name])
      .map(name => `${name} is empty in ${envFile}`),
    ...variables
      .filter(name => !process.env[name])
      .map(name => `Environment variable ${name} is empty`),
    ...files
      .filter(file => !existsSync(file))
      .map(file => `${file} is missing`),
  ];
}

process.chdir(path.resolve(import.meta.dirname, '..'));
for (const problem of findProblems(REQUIREMENTS[process.argv[2]])) {
  console.error(`error: ${problem} (see docs/phones.md)`);
  process.exitCode = 1;
}
