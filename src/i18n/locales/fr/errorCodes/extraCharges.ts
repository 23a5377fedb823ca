import type {extraChargesErrorCodes as en} from '../../en/errorCodes/extraCharges';

export const extraChargesErrorCodes: typeof en = {
  charge_approved:
    'Vous avez déjà accepté ces travaux. Demandez à votre technicien ou au bureau de les retirer.',
  job_not_in_progress:
    'Un supplément ne peut être ajouté que pendant l’intervention.',
  too_many_charges:
    'Cette intervention n’accepte plus de supplément. Demandez au bureau une visite de suivi.',
};
