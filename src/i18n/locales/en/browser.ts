export const browser = {
  share: 'Share',
  errorTitle: 'This page did not load',
  errorMessage: 'Check your connection and try again.',
};
