/** Shortens a typed address to the part most likely to be its area: the last one before any city. */
export function getAddressArea(addressText: string): string {
  const parts = addressText
    .split(/[,\n]/)
    .map(part => part.trim())
    .filter(Boolean);
  const hasCity = parts.length > 2;
  return parts.at(hasCity ? -2 : -1) ?? '';
}
