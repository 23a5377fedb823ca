import type {propertiesErrorCodes as en} from '../../en/errorCodes/properties';

export const propertiesErrorCodes: typeof en = {
  address_locked:
    'L’adresse et le repère ne peuvent pas changer tant qu’un technicien est en route ou sur place.',
  has_open_requests:
    'Des demandes sont encore ouvertes. La suppression sera possible une fois celles-ci terminées ou annulées.',
  invalid_units:
    'Certains appareils ne sont plus disponibles. Sélectionnez-les à nouveau.',
  record_limit:
    'Vous avez atteint la limite. Supprimez un élément inutile, puis réessayez.',
  under_contract:
    'Cet élément est couvert par un contrat actif et ne peut pas être supprimé.',
};
