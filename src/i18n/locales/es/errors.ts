import type {errors as en} from '../en/errors';
import {accountDeletionErrorCodes} from './errorCodes/accountDeletion';
import {contractsErrorCodes} from './errorCodes/contracts';
import {customersErrorCodes} from './errorCodes/customers';
import {dispatchErrorCodes} from './errorCodes/dispatch';
import {extraChargesErrorCodes} from './errorCodes/extraCharges';
import {paymentsErrorCodes} from './errorCodes/payments';
import {propertiesErrorCodes} from './errorCodes/properties';
import {requestsErrorCodes} from './errorCodes/requests';
import {slotsErrorCodes} from './errorCodes/slots';

export const errors: typeof en = {
  network: 'No pudimos conectar. Revisa tu conexión e inténtalo de nuevo.',
  timeout: 'Está tardando demasiado. Inténtalo de nuevo.',
  codes: {
    ...accountDeletionErrorCodes,
    ...contractsErrorCodes,
    ...customersErrorCodes,
    ...dispatchErrorCodes,
    ...extraChargesErrorCodes,
    ...paymentsErrorCodes,
    ...propertiesErrorCodes,
    ...requestsErrorCodes,
    ...slotsErrorCodes,
    conflict: 'Esto acaba de cambiar. Revisa los datos e inténtalo de nuevo.',
    engineer_has_open_jobs:
      'Este técnico aún tiene trabajos abiertos. Reasígnalos primero.',
    forbidden: 'Tu cuenta no tiene acceso a esto.',
    idempotency_key_reused:
      'Tu intento anterior ya se registró. Revísalo antes de enviar otro.',
    internal_error: 'Algo salió mal. Inténtalo de nuevo.',
    invalid_identity_token:
      'No pudimos verificar tu inicio de sesión. Inténtalo de nuevo.',
    invalid_input:
      'Algunos datos no son válidos. Revísalos e inténtalo de nuevo.',
    last_manager: 'Es el único gerente. Nombra antes a otro gerente.',
    not_found: 'No lo encontramos. Puede que se haya eliminado.',
    payload_too_large:
      'Es demasiado grande para enviarlo. Las fotos pueden ocupar hasta 5 MB.',
    rate_limited: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
    service_type_built_in: 'Este servicio viene incluido y no se puede editar.',
    unauthorized:
      'Tu sesión ha terminado. Inicia sesión de nuevo para continuar.',
    unavailable:
      'Coolside no está disponible ahora. Inténtalo de nuevo en un momento.',
    user_has_no_account:
      'Esta persona debe iniciar sesión en la app antes de tener un rol de personal.',
  },
};
