import type {errors as en} from '../en/errors';

export const errors: typeof en = {
  network: 'No pudimos conectar. Revisa tu conexión e inténtalo de nuevo.',
  timeout: 'Está tardando demasiado. Inténtalo de nuevo.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
};
