import type {customers as en} from '../en/customers';

export const customers: typeof en = {
  unnamed: 'Aún sin nombre',
  noApp: 'Sin app',
  list: {
    titles: {
      browse: 'Clientes',
      search: 'Buscar cliente o trabajo',
      booking: '¿Quién llama?',
      contract: '¿Para quién es el contrato?',
    },
    search: 'Nombre, teléfono o referencia',
    openRequest: 'Abrir {{reference}}',
    empty: {
      title: 'Aún no hay clientes',
      message:
        'Las personas aparecen aquí al iniciar sesión en la app. Añade a quien llame por teléfono.',
    },
    noMatches: {
      title: 'No se encontró ningún cliente',
      message: 'Revisa el nombre o el número, o añádelo como cliente nuevo.',
    },
  },
  form: {
    newTitle: 'Nuevo cliente',
    editTitle: 'Editar cliente',
    name: 'Nombre completo',
    phone: 'Número de teléfono',
    language: 'Idioma',
    languageHint: 'Para sus mensajes y recibos',
    duplicateTitle: 'Este número ya está registrado',
    duplicateMessage:
      'Si es la misma persona, usa su ficha para mantener junto su historial.',
    saveAnyway: 'Guardar de todos modos',
    saved: 'Cliente guardado',
  },
  detail: {
    title: 'Cliente',
    message: 'Mensaje',
    book: 'Nueva solicitud',
    properties: 'Propiedades',
    addProperty: 'Añadir propiedad',
    noProperties: 'Aún no hay propiedades',
    contracts: 'Contratos',
    addContract: 'Añadir contrato',
    noContracts: 'Aún no hay contratos',
    history: 'Historial',
    noHistory: 'Aún no hay solicitudes',
  },
  deletion: {
    action: 'Solicitar eliminación de datos',
    title: '¿Solicitar la eliminación de datos?',
    message:
      'Se cerrará la sesión de {{name}} y ya no se podrá reservar a su nombre. No se borra nada hasta que proceses la solicitud de eliminación.',
    confirm: 'Solicitar eliminación',
    queued: 'Añadido a las solicitudes de eliminación',
    requested: 'Eliminación solicitada',
    readOnly: 'sin reservas ni cambios',
  },
  linkCode: {
    title: 'Aún no usa la app',
    explanation:
      'Un código de vinculación pasa esta ficha a la cuenta del cliente.',
    send: 'Enviar un código por SMS',
    sendAgain: 'Reenviar el código',
    code: 'Código {{code}}',
    validity:
      'Sirve una vez, hasta el {{date}}. Envíalo solo al número de este cliente.',
    sms: '{{firm}}: para ver tus reservas en la app Coolside, inicia sesión, abre Cuenta e introduce el código {{code}}. Sirve una vez, durante 7 días. No lo compartas.',
  },
  link: {
    title: 'Vincular reservas telefónicas',
    heading: '¿Reservaste por teléfono?',
    explanation:
      'Introduce el código que te enviamos por SMS. Tus propiedades, visitas y contratos aparecerán en esta cuenta.',
    code: 'Código de vinculación',
    invalidLength: 'Introduce las 8 letras y cifras de nuestro mensaje',
    callOffice: '¿No tienes código? Llámanos',
    submit: 'Vincular mis reservas',
    success: 'Tus reservas ya están en esta cuenta',
  },
};
