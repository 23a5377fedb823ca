import type {contractsErrorCodes as en} from '../../en/errorCodes/contracts';

export const contractsErrorCodes: typeof en = {
  contract_inactive: 'Este contrato ha vencido o se ha cancelado.',
  no_visits_left:
    'Todas las visitas de este contrato están usadas o programadas.',
  outside_contract_period:
    'Esa fecha está fuera del periodo del contrato. Elige otra.',
  units_not_covered: 'El contrato no cubre todos estos equipos.',
};
