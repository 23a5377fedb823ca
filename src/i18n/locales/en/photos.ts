export const photos = {
  takePhoto: 'Take photo',
  fromGallery: 'From gallery',
  counter: '{{current}} of {{total}}',
  viewerTitle: 'Photo {{current}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  open: 'Open photo {{number}}',
  remove: 'Remove photo {{number}}',
  uploading: 'Uploading photo {{number}}',
  uploadFailed: 'Photo {{number}} was not uploaded',
  waitingForConnection:
    'Your photos will upload as soon as you are back online.',
  loadFailed: 'We could not load this photo',
  pickFailure: {
    limitReached:
      'You can add up to {{max}} photos. Remove one to add another.',
    tooLarge: 'A photo was left out because it is over 5 MB.',
    denied: 'Camera or photo access is off. You can continue without photos.',
    unavailable:
      'The camera is not available. Choose a photo from your gallery.',
    failed: 'We could not read that photo. Please choose another.',
  },
};
