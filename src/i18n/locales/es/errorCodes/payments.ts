import type {paymentsErrorCodes as en} from '../../en/errorCodes/payments';

export const paymentsErrorCodes: typeof en = {
  already_paid: 'Esto ya está pagado.',
  gateway_unavailable:
    'El servicio de pago no responde. Inténtalo de nuevo en un momento.',
  not_payable: 'Ya no se puede pagar: se canceló o se agotó el plazo de pago.',
  not_refundable:
    'Aquí solo se puede reembolsar el pago de un trabajo terminado.',
  payment_in_progress:
    'Ya hay un pago en proceso, así que no hace falta pagar otra vez.',
  refund_in_progress:
    'Este reembolso aún se está procesando. Revísalo más tarde.',
  refund_too_large:
    'El importe supera lo que queda por reembolsar de este pago.',
};
