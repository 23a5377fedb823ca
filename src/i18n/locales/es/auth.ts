import type {auth as en} from '../en/auth';

export const auth: typeof en = {
  appName: 'Coolside',
  signOut: 'Cerrar sesión',
  signIn: {
    headline: 'Reserva tu técnico\nen un minuto.',
    benefits: {
      price: 'Mira el precio antes de reservar',
      tracking: 'Sigue a tu técnico hasta tu puerta',
      contracts: 'Contratos y visitas en un solo lugar',
    },
    inProgress: 'Iniciando sesión…',
    providerFailed: 'No se completó el inicio de sesión. Inténtalo de nuevo.',
    offline: 'Conéctate a internet para iniciar sesión.',
    sessionExpired:
      'Tu sesión ha terminado. Inicia sesión de nuevo para continuar.',
    deletionRequested:
      'Recibimos tu solicitud de eliminación. Si cambias de opinión, inicia sesión antes de que se procese.',
  },
  publicPages: {
    help: 'Ayuda',
    privacy: 'Privacidad',
  },
  profile: {
    name: 'Nombre completo',
    phone: 'Número de teléfono',
  },
  profileSetup: {
    title: 'Te damos la bienvenida',
    message:
      'Dinos por quién preguntar y cómo puede localizarte tu técnico el día de la visita.',
    privacyNote:
      'Los técnicos solo ven tu número mientras tu trabajo está abierto.',
  },
  deletionPending: {
    title: 'Tu cuenta está pendiente de eliminación',
    message:
      'Lo solicitaste el {{date}}. {{firmName}} borrará tu nombre, teléfono, direcciones y fotos. Hasta entonces, puedes cambiar de opinión.',
    withdraw: 'Conservar mi cuenta',
    withdrawn: 'Solicitud de eliminación retirada',
  },
};
