import Config from 'react-native-config';

/** Returns a value that the native build read from `.env`. */
export function getBuildSetting(
  name: 'API_BASE_URL' | 'GOOGLE_WEB_CLIENT_ID',
): string {
  const value = Config[name]?.trim();
  if (!value) {
    throw new Error(`${name} is empty: set it in .env and rebuild the app`);
  }
  return value;
}
