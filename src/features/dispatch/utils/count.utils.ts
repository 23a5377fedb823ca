/** The server stops counting after `maxCount`. */
export function formatCount(count: number, maxCount: number): string {
  return count > maxCount ? `${maxCount}+` : String(count);
}
