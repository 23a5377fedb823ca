import type {contractsErrorCodes as en} from '../../en/errorCodes/contracts';

export const contractsErrorCodes: typeof en = {
  contract_inactive: 'Ce contrat est terminé ou a été annulé.',
  no_visits_left:
    'Toutes les visites de ce contrat sont utilisées ou déjà planifiées.',
  outside_contract_period:
    'Cette date est hors de la période du contrat. Choisissez-en une autre.',
  units_not_covered: 'Le contrat ne couvre pas tous ces appareils.',
  has_open_visits:
    'Ce contrat a des visites planifiées. Terminez-les ou annulez-les d’abord.',
  invalid_period: 'La date de fin ne peut pas précéder la date de début.',
  open_visit_not_covered:
    'Une visite planifiée concerne un appareil que vous avez retiré. Gardez l’appareil ou annulez d’abord la visite.',
  open_visit_outside_period:
    'Une visite planifiée tombe hors de ces dates. Modifiez les dates ou reportez d’abord la visite.',
  too_few_visits:
    'Le contrat doit inclure au moins les visites déjà utilisées ou planifiées.',
};
