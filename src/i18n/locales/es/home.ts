import type {home as en} from '../en/home';

export const home: typeof en = {
  greeting: {
    welcome: 'Te damos la bienvenida',
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas noches',
  },
  activeRequests: 'Solicitudes activas',
  noActiveRequests: 'No hay solicitudes activas',
  noActiveRequestsHint: 'Reserva una visita y síguela aquí.',
  pricePerUnit: '{{price}} / equipo',
  manageProperties: 'Gestionar',
  linkAccount: '¿Reservaste por teléfono? Escribe tu código',
};
