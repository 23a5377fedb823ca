import type {contractsErrorCodes as en} from '../../en/errorCodes/contracts';

export const contractsErrorCodes: typeof en = {
  contract_inactive: 'Este contrato ha vencido o se ha cancelado.',
  no_visits_left:
    'Todas las visitas de este contrato están usadas o programadas.',
  outside_contract_period:
    'Esa fecha está fuera del periodo del contrato. Elige otra.',
  units_not_covered: 'El contrato no cubre todos estos equipos.',
  has_open_visits:
    'Este contrato tiene visitas programadas. Termínalas o cancélalas primero.',
  invalid_period: 'La fecha de fin no puede ser anterior a la de inicio.',
  open_visit_not_covered:
    'Una visita programada incluye un equipo que has quitado. Mantén el equipo o cancela antes la visita.',
  open_visit_outside_period:
    'Una visita programada queda fuera de estas fechas. Cambia las fechas o reprograma antes la visita.',
  too_few_visits:
    'El contrato debe incluir al menos las visitas ya usadas o programadas.',
};
