import type {serviceTypes as en} from '../en/serviceTypes';

export const serviceTypes: typeof en = {
  builtIn: {
    contract_visit: 'Visita de contrato',
    follow_up: 'Visita de seguimiento',
    pay_on_site: 'Pago en la visita',
  },
  pricePerUnit: '{{price}} por equipo',
  list: {
    title: 'Servicios y precios',
    add: 'Añadir servicio',
    offered: 'Disponibles para los clientes',
    hidden: 'Ocultos',
    visitCharge: '{{price}} por visita',
    noVisitCharge: 'Sin cargo por visita',
    builtInNote:
      'Las visitas de contrato y de seguimiento vienen incluidas y siempre son gratuitas.',
    emptyTitle: 'Añade tu primer servicio',
    emptyMessage:
      'Los clientes eligen un servicio y ven su precio antes de reservar.',
  },
  form: {
    newTitle: 'Nuevo servicio',
    editTitle: 'Editar servicio',
    name: 'Nombre',
    namePlaceholder: 'Reparación de aire acondicionado',
    basePrice: 'Precio por equipo',
    basePriceHint: 'Impuestos incluidos',
    visitCharge: 'Cargo por visita',
    visitChargeHint: 'Se suma una vez por solicitud. Escribe 0 si no hay.',
    drawing: 'Ilustración',
    active: 'Ofrecer a los clientes',
    activeHint: 'Desactívalo para ocultarlo en las nuevas solicitudes',
    priceNote: 'Las solicitudes ya reservadas conservan su precio.',
    saved: 'Servicio guardado',
  },
  drawings: {
    repair: 'Reparación',
    clean: 'Limpieza',
    gas: 'Gas',
    install: 'Instalación',
    inspect: 'Revisión',
    contract: 'Contrato',
  },
};
