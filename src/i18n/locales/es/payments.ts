import type {payments as en} from '../en/payments';

export const payments: typeof en = {
  title: 'Pago',
  checkoutTitle: 'Pago seguro',
  amountToPay: 'Importe a pagar',
  amountToCollect: 'Por cobrar a {{name}}',
  amountPaid: '{{amount}} pagados',
  countdown: 'Franja reservada: {{time}}',
  approved: 'Aprobado',
  visitCharge: 'Cargo por visita',
  price: 'Precio',
  paid: 'Pagado',
  pay: 'Pagar {{amount}}',
  reviewAndPay: 'Revisar y pagar {{amount}}',
  checking: 'Comprobando tu pago',
  checkAgain: 'Volver a comprobar',
  offline: 'Conéctate a internet para pagar',
  cashHint: 'También puedes pagar en efectivo a tu técnico.',
  viewRequest: 'Ver solicitud',
  attempt: {
    failed: {
      title: 'El pago ha fallado',
      customer:
        'No se te ha cobrado nada. Reinténtalo con el mismo método de pago o con otro.',
      staff:
        'No se ha cobrado nada. Comparte un enlace nuevo o cobra de otra forma.',
    },
    authenticating: {
      title: 'Esperando al banco',
      customer:
        'Si autorizaste el pago, aparecerá aquí en breve. Si lo dejaste antes, vuelve a pagar.',
      staff:
        'El cliente ha empezado a pagar y aún debe confirmarlo con su banco.',
    },
    processing: {
      title: 'El pago sigue en proceso',
      customer:
        'No hace falta que pagues otra vez. Te avisaremos en cuanto tu banco lo confirme.',
      staff:
        'El cliente ha pagado en línea y falta la confirmación del banco. No lo cobres otra vez.',
    },
  },
  expired: {
    title: 'Se agotó el plazo de pago',
    message:
      'La franja quedó libre para otros clientes. Si aun así recibimos un pago, lo reembolsamos por completo.',
  },
  cancelled: {
    title: 'Nada que pagar',
    message:
      'Este cargo se canceló. Si aun así recibimos un pago, lo reembolsamos por completo.',
  },
  share: {
    action: 'Compartir enlace de pago',
    message:
      '{{firm}}: paga {{amount}} por {{reference}} de forma segura en {{url}}',
    messageWithDeadline:
      '{{firm}}: paga {{amount}} para confirmar la reserva {{reference}} (hora límite: {{time}}): {{url}}',
  },
  manual: {
    action: 'Registrar pago',
    title: '¿Cómo pagó el cliente?',
    method: {cash: 'Efectivo', transfer: 'Transferencia bancaria'},
    note: 'Regístralo cuando tengas el dinero. Se guarda a tu nombre y no se puede deshacer.',
    confirm: 'Registrar el pago de {{amount}}',
    recorded: 'Pago registrado',
  },
  booked: {
    nothingToPay: 'Nada que pagar',
    payOnSite: '{{amount}} a pagar en la visita',
    nextSteps: 'Qué pasa ahora',
    travel: 'Sigues su trayecto en el mapa',
    report: 'Recibes sus notas y fotos',
    customer: {
      title: 'Ya tienes tu reserva',
      assign: 'Te asignamos un técnico',
    },
    staff: {
      title: 'Reserva confirmada',
      assign: 'Asignas un técnico',
    },
  },
  chargePaid: {
    title: 'Pago recibido',
    engineerTold: 'Hemos avisado a {{name}} de tu pago',
    receipt: 'Este pago figura en tu recibo',
  },
  history: {
    online: '{{amount}} pagados en línea',
    cash: '{{amount}} pagados en efectivo',
    transfer: '{{amount}} pagados por transferencia',
    takenBy: 'Cobrado por {{name}}',
    refund: {
      pending: 'Reembolso de {{amount}} pendiente',
      succeeded: '{{amount}} reembolsados',
      failed: 'Reembolso de {{amount}} fallido',
    },
  },
  refundReason: {
    cancellation: 'Cancelación',
    late_payment: 'Pagado tras la cancelación',
    duplicate_payment: 'Pago duplicado',
    amount_mismatch: 'Importe incorrecto',
    goodwill: 'Emitido por gerencia',
  },
  refund: {
    action: 'Reembolsar',
    actionLabel: 'Reembolsar el pago de {{amount}}',
    title: 'Reembolsar un pago',
    refunded: 'Ya reembolsado',
    fullyRefunded: 'Este pago se ha reembolsado por completo.',
    refundable: 'Queda por reembolsar',
    amount: 'Importe a reembolsar',
    amountHint: 'Escribe menos para un reembolso parcial.',
    onlineNote:
      'El dinero vuelve por el mismo medio de pago y se avisa al cliente.',
    manualNote:
      'No se pagó en línea. Devuelve tú el dinero y márcalo como reembolsado en Reembolsos, dentro de Gestión.',
    submit: 'Emitir reembolso',
    confirmTitle: '¿Reembolsar {{amount}}?',
    confirmMessage: '{{name}} recuperará este importe. No se puede deshacer.',
    created: 'Reembolso iniciado',
  },
  refunds: {
    title: 'Reembolsos',
    emptyTitle: 'Ningún reembolso requiere atención',
    emptyMessage:
      'Aquí aparecen los reembolsos en curso, los fallidos y los que hay que devolver a mano.',
    state: {
      failed: {
        label: 'Fallido',
        hint: 'El proveedor de pagos lo rechazó. Reinténtalo o devuelve tú el dinero.',
      },
      manual: {
        label: 'Por devolver',
        hint: 'No se pagó en línea, así que devuelve tú el dinero.',
      },
      inProgress: {
        label: 'En curso',
        hint: 'Esperando al proveedor de pagos. No tienes que hacer nada.',
      },
    },
    markRefunded: 'Marcar como reembolsado',
    confirmTitle: '¿Has devuelto {{amount}}?',
    confirmMessage:
      'Se registrará que {{name}} ya tiene su dinero. No se envía dinero.',
    confirmed: 'Marcado como reembolsado',
    retried: 'Reembolso enviado de nuevo al proveedor',
  },
};
