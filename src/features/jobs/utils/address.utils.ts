/** Joins the lines of a typed address, for a row that truncates it. */
export function formatAddressLine(addressText: string): string {
  return addressText.replace(/[\s,]*\n\s*/g, ', ');
}
