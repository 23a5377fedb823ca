import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** Returns the E.164 form of `text`, or null. `region` applies when `text` has no country code. */
export function parsePhone(text: string, region: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text.normalize('NFKC'),
    isSupportedCountry(region) ? region : undefined,
  );
  // E.164 has no extension, so accepting one would drop it silently.
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

export function formatPhone(e164Number: string): string {
  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}
