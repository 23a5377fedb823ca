import type {photos as en} from '../en/photos';

export const photos: typeof en = {
  takePhoto: 'Appareil photo',
  fromGallery: 'Galerie',
  counter: '{{current}} sur {{total}}',
  viewerTitle: 'Photo {{current}} sur {{total}}',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  open: 'Ouvrir la photo {{number}}',
  remove: 'Retirer la photo {{number}}',
  uploading: 'Envoi de la photo {{number}}',
  uploadFailed: 'La photo {{number}} n’a pas été envoyée',
  waitingForConnection:
    'Vos photos seront envoyées dès le retour de la connexion.',
  loadFailed: 'Impossible de charger cette photo',
  pickFailure: {
    limitReached:
      'Vous pouvez ajouter jusqu’à {{max}} photos. Retirez-en une pour en ajouter une autre.',
    tooLarge: 'Une photo n’a pas été ajoutée car elle dépasse 5 Mo.',
    denied:
      'Appareil photo ou galerie non autorisés. Vous pouvez continuer sans photo.',
    unavailable:
      'L’appareil photo n’est pas disponible. Choisissez une photo dans votre galerie.',
    failed: 'Impossible de lire cette photo. Choisissez-en une autre.',
  },
};
