const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Formats `epochMs` as an ISO 8601 timestamp with the UTC offset of `referenceTimestamp`. */
export function formatInOffsetOf(
  referenceTimestamp: string,
  epochMs: number,
): string {
  const [wallClock, utcOffset] = referenceTimestamp.split(UTC_OFFSET_PATTERN);
  const utcOffsetMs =
    Date.parse(`${wallClock}Z`) - Date.parse(referenceTimestamp);
  return new Date(epochMs + utcOffsetMs)
    .toISOString()
    .replace(/\.\d+Z$/, utcOffset);
}
