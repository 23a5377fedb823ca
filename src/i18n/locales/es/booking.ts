import type {booking as en} from '../en/booking';

export const booking: typeof en = {
  title: 'Nueva solicitud',
  forCaller: 'Para {{name}}',
  selection: {
    heading: '¿Qué hay que revisar?',
    changeProperty: 'Cambiar de propiedad',
    noUnits: 'Añade el equipo que hay que revisar. Solo lo harás una vez.',
    service: 'Servicio',
    noServicesTitle: 'Aún no hay servicios',
    officeNoServicesMessage:
      'Un gerente debe añadir un servicio para poder reservar.',
    noServicesMessage:
      'Ahora mismo no se puede reservar en la app. Vuelve más tarde o llama a la oficina.',
    draftRestored: 'Hemos guardado tu borrador.',
    startOver: 'Descartar',
    startOverTitle: '¿Descartar el borrador?',
    startOverMessage:
      'Se borrarán la descripción, las fotos y las opciones elegidas.',
  },
  contract: {
    covered_one: 'Un contrato cubre este equipo',
    covered_other: 'Un contrato cubre estos equipos',
    coveredMessage:
      'Incluye el mantenimiento. En otros trabajos, puedes ahorrarte el cargo por visita en el paso 3.',
    view: 'Ver',
    use: 'Usar una visita de contrato',
    useHint_one: 'Sin cargo por visita. Usa la última visita.',
    useHint_other:
      'Sin cargo por visita. Usa 1 de las {{count}} visitas restantes.',
  },
  problem: {
    heading: 'Cuéntanos qué pasa',
    description: 'Descripción del problema',
    placeholder: '¿Qué has notado y desde cuándo?',
    minLength: 'Al menos {{min}} caracteres',
    photos: 'Fotos',
    photosHint: 'Las fotos ayudan al técnico a llevar las piezas adecuadas.',
    photosExpired:
      'Tus fotos habían caducado, así que las estamos subiendo de nuevo',
  },
  symptoms: {
    notCooling: {
      label: 'No enfría',
      sentence: 'El equipo funciona, pero no enfría.',
    },
    leaking: {
      label: 'Pierde agua',
      sentence: 'El equipo pierde agua.',
    },
    noisy: {
      label: 'Hace ruido',
      sentence: 'El equipo hace un ruido extraño.',
    },
    badSmell: {
      label: 'Huele mal',
      sentence: 'El equipo desprende mal olor.',
    },
    noPower: {
      label: 'No enciende',
      sentence: 'El equipo no se enciende.',
    },
    noFault: {
      label: 'Sin avería',
      sentence: 'No hay avería: es un trabajo planificado.',
    },
  },
  schedule: {
    heading: '¿Cuándo quieres que vayamos?',
    change: 'Cambiar',
    chooseSlot: 'Elige una franja',
    partsNote: 'Las piezas se cobran aparte, solo con tu aprobación',
    officePartsNote:
      'Las piezas se cobran aparte, solo si el cliente las aprueba',
    refundNote: 'Reembolso completo hasta que el técnico esté en camino',
    confirmAndPay: 'Confirmar y pagar',
    confirm: 'Confirmar reserva',
    offline: 'Conéctate a internet para reservar',
  },
  payment: {
    title: '¿Cómo pagará el cliente?',
    link: 'Enlace de pago',
    linkHint:
      'Lo compartes a continuación. La franja queda reservada mientras paga.',
    onSiteHint: 'Se reserva ahora y se paga al técnico.',
  },
  quote: {
    chooseUnits: 'Elige los equipos para ver el precio',
    chooseService: 'Elige un servicio para ver el precio',
    offline: 'El precio aparecerá cuando vuelvas a tener conexión',
    failed: 'No hemos podido cargar el precio',
    visitCharge: 'Incluye {{amount}} por la visita',
  },
  alreadyBooked: {
    heading: 'Tu solicitud se ha enviado',
    message:
      'La confirmación no llegó a este teléfono, pero hemos recibido la solicitud. Se ha reservado una sola vez, sin los cambios posteriores.',
    pay: 'Continuar al pago',
    view: 'Ver solicitud',
    startNew: 'Empezar otra solicitud',
  },
};
