export const errors = {
  network: 'We could not connect. Check your connection and try again.',
  timeout: 'This is taking too long. Please try again.',
  unexpected: 'Something went wrong. Please try again.',
};
