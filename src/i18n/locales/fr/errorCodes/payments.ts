import type {paymentsErrorCodes as en} from '../../en/errorCodes/payments';

export const paymentsErrorCodes: typeof en = {
  already_paid: 'Ce montant est déjà payé.',
  gateway_unavailable:
    'Le service de paiement ne répond pas. Réessayez dans un instant.',
  not_payable:
    'Le paiement n’est plus possible : il a été annulé ou le délai est écoulé.',
  not_refundable:
    'Seul le paiement d’une intervention terminée peut être remboursé ici.',
  payment_in_progress:
    'Un paiement est déjà en cours de traitement : inutile de payer à nouveau.',
  refund_in_progress:
    'Ce remboursement est encore en cours. Vérifiez à nouveau plus tard.',
  refund_too_large:
    'Ce montant dépasse ce qu’il reste à rembourser sur ce paiement.',
};
