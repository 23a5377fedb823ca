function createRandomSegment(): string {
  return Math.floor(Math.random() * 2 ** 32)
    .toString(16)
    .padStart(8, '0');
}

/** Hermes has no `crypto`. `Math.random` suffices, because a key is not secret and is unique per user. */
export function createIdempotencyKey(): string {
  return [
    Date.now().toString(16),
    createRandomSegment(),
    createRandomSegment(),
  ].join('-');
}
