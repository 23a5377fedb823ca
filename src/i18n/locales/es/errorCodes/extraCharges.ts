import type {extraChargesErrorCodes as en} from '../../en/errorCodes/extraCharges';

export const extraChargesErrorCodes: typeof en = {
  charge_approved:
    'Ya aprobaste este trabajo. Pide a tu técnico o a la oficina que lo retire.',
  job_not_in_progress:
    'Solo se pueden añadir cargos mientras el trabajo está en curso.',
  too_many_charges:
    'Este trabajo no admite más cargos. Pide a la oficina una visita de seguimiento.',
};
