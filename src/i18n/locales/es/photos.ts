import type {photos as en} from '../en/photos';

export const photos: typeof en = {
  takePhoto: 'Hacer foto',
  fromGallery: 'De la galería',
  counter: '{{current}} de {{total}}',
  viewerTitle: 'Foto {{current}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  open: 'Abrir la foto {{number}}',
  remove: 'Quitar la foto {{number}}',
  uploading: 'Subiendo la foto {{number}}',
  uploadFailed: 'La foto {{number}} no se ha subido',
  waitingForConnection:
    'Tus fotos se subirán en cuanto vuelvas a tener conexión.',
  loadFailed: 'No hemos podido cargar esta foto',
  pickFailure: {
    limitReached:
      'Puedes añadir hasta {{max}} fotos. Quita una para añadir otra.',
    tooLarge: 'Una foto no se ha añadido porque supera los 5 MB.',
    denied: 'Sin permiso de cámara o de fotos. Puedes continuar sin fotos.',
    unavailable: 'La cámara no está disponible. Elige una foto de tu galería.',
    failed: 'No hemos podido leer esa foto. Elige otra.',
  },
};
