const CODE_LENGTH = 8;
const CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/g;

/** Messaging apps copy a message whole. Its code is the last match, after the firm's name. */
export function extractLinkCode(text: string): string {
  return text.match(CODE_PATTERN)?.pop() ?? text;
}

/** A code of another length would only use up one of the limited attempts. */
export function hasLinkCodeLength(code: string): boolean {
  return (
    code.normalize('NFKC').replace(/[^0-9a-z]/gi, '').length === CODE_LENGTH
  );
}
