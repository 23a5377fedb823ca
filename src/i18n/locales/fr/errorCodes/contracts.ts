import type {contractsErrorCodes as en} from '../../en/errorCodes/contracts';

export const contractsErrorCodes: typeof en = {
  contract_inactive: 'Ce contrat est terminé ou a été annulé.',
  no_visits_left:
    'Toutes les visites de ce contrat sont utilisées ou déjà planifiées.',
  outside_contract_period:
    'Cette date est hors de la période du contrat. Choisissez-en une autre.',
  units_not_covered: 'Le contrat ne couvre pas tous ces appareils.',
};
