import type {requests as en} from '../en/requests';

export const requests: typeof en = {
  list: {
    all: {
      label: 'Todas',
      emptyTitle: 'Aún no hay solicitudes',
      emptyMessage: 'Reserva una reparación o un servicio y síguelo aquí.',
    },
    active: {
      label: 'Activas',
      emptyTitle: 'No hay visitas previstas',
      emptyMessage: 'Reserva una cuando un equipo lo necesite.',
    },
    past: {
      label: 'Anteriores',
      emptyTitle: 'Aún no hay visitas anteriores',
      emptyMessage:
        'Los trabajos terminados quedan aquí con sus notas y recibos.',
    },
  },
  card: {
    reviewCharge: 'Revisar cargo',
    track: 'Seguir a {{name}}',
    refunded: 'Reembolsada el {{date}}',
    refundPending: 'Reembolso pendiente',
  },
  detail: {
    title: 'Solicitud',
    visit: 'Visita',
    problem: 'Problema',
    progress: 'Progreso',
    engineer: 'Técnico',
    yourEngineer: 'Tu técnico',
    callOffice: 'Llámanos',
    callPerson: 'Llamar a {{name}}',
    collect: 'Cobrar {{amount}}',
    assign: 'Asignar técnico',
    reassign: 'Reasignar',
    receipt: 'Recibo',
    bookAgain: 'Repetir reserva',
    offline: 'Conéctate a internet para cambiar esta visita',
  },
  customerHeading: {
    pending_payment: {
      title: 'Paga para confirmar tu visita',
      message: 'Si se acaba el tiempo, la franja se libera.',
    },
    pending: {
      title: 'Buscando a tu técnico',
      message: 'Tu visita está confirmada. Te diremos quién irá.',
    },
    assigned: {
      title: '{{name}} te visitará',
      message: 'Podrás seguir el trayecto en el mapa cuando empiece.',
    },
    overdue: {
      title: 'Sentimos el retraso de tu visita',
      message: 'Llámanos para fijar otra franja o cancela sin coste.',
    },
    in_progress: {
      title: '{{name}} está trabajando',
      message: 'Las piezas se cobran aparte, solo con tu aprobación.',
    },
    cancelled: {
      payment_timeout: {
        title: 'Esta solicitud ha caducado',
        message:
          'No se pagó a tiempo y su franja se liberó. Vuelve a reservar para elegir otra con los mismos datos.',
      },
      customer: {
        title: 'Has cancelado esta solicitud',
        message: 'Puedes volver a reservar cuando quieras.',
      },
      office: {
        title: 'Hemos cancelado esta solicitud',
        message: 'Puedes volver a reservar para otro momento.',
      },
    },
  },
  officeHeading: {
    pending_payment: {
      title: 'Aún sin pagar',
      message:
        'Comparte el enlace de pago o registra efectivo o una transferencia.',
    },
    pending: {
      title: 'Falta un técnico',
      message: 'La visita está confirmada y aún no está asignada.',
    },
    assigned: {
      title: '{{name}} se encarga',
      message: 'El trayecto aparecerá en el mapa cuando empiece.',
    },
    overdue: {
      title: 'Esta visita está atrasada',
      message: 'Llama al cliente para acordar otra franja.',
    },
    in_progress: {
      title: '{{name}} está en el lugar',
      message: 'Las notas y las fotos aparecerán aquí al terminar.',
    },
    cancelled: {
      payment_timeout: {
        title: 'Esta solicitud ha caducado',
        message: 'No se pagó a tiempo y su franja se liberó.',
      },
      customer: {
        title: 'Cancelada por el cliente',
        message: 'La franja ha quedado libre.',
      },
      office: {
        title: 'Cancelada por la oficina',
        message: 'La franja ha quedado libre.',
      },
    },
  },
  timeline: {
    pending_payment: 'Solicitada',
    pending: 'Reservada',
    paid: 'Reservada y pagada',
    assigned: 'Asignada',
    on_the_way: 'En camino',
    in_progress: 'Trabajo en curso',
    completed: 'Trabajo terminado',
    cancelled: 'Cancelada',
    expired: 'No se pagó',
    rescheduled: 'Reprogramada',
    reassigned: 'Cambio de técnico',
  },
  outcome: {
    follow_up_required: {
      customer: 'Hace falta otra visita',
      office: 'El trabajo no está terminado',
    },
    no_access: {
      customer: 'No te encontramos',
      office: 'El técnico no pudo entrar',
    },
    customer_cancelled: {
      customer: 'Suspendiste la visita en el lugar',
      office: 'El cliente la suspendió en el lugar',
    },
  },
  followUp: {
    needed: {
      customer:
        'Te llamaremos para acordar una visita de seguimiento gratuita.',
      office: 'Reserva una visita de seguimiento gratuita o descártala.',
    },
    booked: 'Hay una visita de seguimiento gratuita reservada.',
    notPlanned: 'No hay ninguna visita de seguimiento prevista.',
    book: 'Reservar seguimiento',
    free: 'Otra visita sin cargo',
    open: 'Ver la visita de seguimiento',
    openOriginal: 'Ver la visita anterior',
    dismiss: 'Descartar',
    dismissTitle: '¿Descartar el seguimiento?',
    dismissMessage:
      'Este trabajo sale del tablero y no se reserva otra visita.',
    dismissed: 'Seguimiento descartado',
  },
  report: {
    workDone: 'Qué se hizo',
    notes: 'Notas del técnico',
    before: 'Antes',
    after: 'Después',
  },
  rating: {
    question: '¿Qué tal lo hizo {{name}}?',
    questionWithoutName: '¿Qué tal lo hicimos?',
    comment: 'Comentario',
    commentPlaceholder: '¿Qué salió bien y qué podría mejorar?',
    send: 'Enviar valoración',
    thanks: 'Gracias por tu valoración',
    fromCustomer: 'Valoración del cliente',
  },
  reschedule: {
    action: 'Reprogramar',
    title: 'Elige otra franja',
    confirm: 'Confirmar nueva franja',
    success: 'Nueva franja: {{slot}}',
    tooLate: 'Para cambiar esta visita ahora, llámanos.',
  },
  cancel: {
    action: 'Cancelar solicitud',
    keep: 'Mantener solicitud',
    title: '¿Cancelar esta solicitud?',
    withRefund:
      'La visita ({{slot}}) no se realizará y se reembolsará el total de {{amount}}.',
    withoutRefund:
      'La visita ({{slot}}) no se realizará. No hay nada que reembolsar.',
    success: 'Solicitud cancelada',
  },
};
