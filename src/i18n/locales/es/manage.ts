import type {manage as en} from '../en/manage';

export const manage: typeof en = {
  period: 'Últimos 7 días',
  customers: 'Clientes',
  groups: {
    firm: 'Servicios y personal',
    customers: 'Atención al cliente',
    money: 'Finanzas',
  },
  badges: {
    endingContractCount: '{{count}} por vencer',
    deletionRequestCount: '{{count}}',
    refundToReviewCount: '{{count}} por revisar',
    unpaidChargeCount: '{{count}}',
  },
  setup: {
    title: 'Prepárate para recibir reservas',
    progress: '{{current}} de {{total}}',
    hasServiceTypes: {
      title: 'Añade un servicio',
      hint: 'Lo que se puede reservar y su precio',
    },
    hasSlots: {
      title: 'Define tu horario',
      hint: 'Las franjas que ofreces cada semana',
    },
    hasEngineers: {
      title: 'Añade un técnico',
      hint: 'Cuando inicie sesión, podrás asignarle el rol',
    },
  },
};
