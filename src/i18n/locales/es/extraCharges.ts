import type {extraCharges as en} from '../en/extraCharges';

export const extraCharges: typeof en = {
  title: 'Trabajo adicional',
  payOnSite: 'Pago en la visita',
  partsAndLabour: 'Piezas y mano de obra',
  approvalNeeded: '{{name}} necesita tu aprobación',
  approveAndPay: 'Aprobar y pagar {{amount}}',
  toPay: 'A pagar',
  toCollect: 'Por cobrar',
  visitPaid: 'La visita ({{amount}}) ya está pagada',
  otherCharges_one: 'Queda {{count}} cargo más después de este',
  otherCharges_other: 'Quedan {{count}} cargos más después de este',
  status: {
    proposed: 'Por aprobar',
    approved: 'Aprobado, sin pagar',
    paid: 'Pagado',
    declined: 'Rechazado',
    withdrawn: 'Retirado',
  },
  decline: {
    action: 'Rechazar',
    title: '¿Rechazar el trabajo adicional?',
    message: '{{name}} no hará este trabajo y no pagarás {{amount}}.',
    done: 'Trabajo adicional rechazado',
  },
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar este cargo?',
    message:
      'El cliente dejará de deber {{amount}} y su enlace de pago dejará de funcionar.',
    done: 'Cargo retirado',
  },
  propose: {
    action: 'Añadir piezas o mano de obra',
    item: 'Concepto {{number}}',
    removeItem: 'Quitar el concepto {{number}}',
    addItem: 'Añadir otro concepto',
    label: 'Pieza o mano de obra',
    labelPlaceholder: 'Por ejemplo, tubo de desagüe, 3 m',
    unitPrice: 'Precio unitario',
    quantity: 'Cantidad',
    note: 'Por qué hace falta',
    notePlaceholder: 'Cuéntale al cliente qué has encontrado',
    appUser: {
      hint: 'El cliente lo aprueba o lo rechaza en su app, y te avisamos al momento.',
      submit: 'Enviar para aprobación',
      done: 'Enviado para aprobación',
    },
    caller: {
      hint: 'Este cliente no usa la app, así que el pago es su aprobación. Después, cobra en efectivo o comparte el enlace.',
      submit: 'Añadir cargo',
      done: 'Cargo añadido',
    },
  },
  unpaid: {
    title: 'Cargos sin pagar',
    emptyTitle: 'No queda nada por cobrar',
    emptyMessage:
      'Los trabajos adicionales y los pagos en la visita aparecen aquí hasta que se cobran.',
  },
};
