import type {browser as en} from '../en/browser';

export const browser: typeof en = {
  share: 'Compartir',
  errorTitle: 'No se pudo cargar la página',
  errorMessage: 'Revisa tu conexión e inténtalo de nuevo.',
};
