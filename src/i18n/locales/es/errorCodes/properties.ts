import type {propertiesErrorCodes as en} from '../../en/errorCodes/properties';

export const propertiesErrorCodes: typeof en = {
  address_locked:
    'No puedes cambiar la dirección ni el marcador mientras un técnico va de camino o trabaja allí.',
  has_open_requests:
    'Tiene solicitudes abiertas. Se podrá eliminar cuando terminen o se cancelen.',
  invalid_units: 'Algunos equipos ya no están disponibles. Elígelos de nuevo.',
  record_limit:
    'Has llegado al límite. Elimina lo que ya no necesites e inténtalo de nuevo.',
  under_contract: 'Forma parte de un contrato activo y no se puede eliminar.',
};
