export const browser = {
  share: 'Share',
  errorTitle: 'This page did not load',
  errorMessage: 'Check your connection and try again.',
  linkFailed: 'No app on this phone can open that link.',
};
