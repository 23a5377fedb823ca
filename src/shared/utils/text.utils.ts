/** Keeps a number and its unit on one line. */
export const NO_BREAK_SPACE = '\u00a0';

/** Counts code points after trimming, as the server does. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0];
}

export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty `parts` with a middle dot: `Daikin · Split`. */
export function joinDetails(
  ...parts: Array<string | false | null | undefined>
): string {
  return parts.filter(Boolean).join(' · ');
}
