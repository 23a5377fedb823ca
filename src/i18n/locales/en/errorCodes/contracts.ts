export const contractsErrorCodes = {
  contract_inactive: 'This contract has ended or was cancelled.',
  no_visits_left:
    'All the visits in this contract are used or already scheduled.',
  outside_contract_period:
    'That date is outside the contract period. Pick another.',
  units_not_covered: 'The contract does not cover all of these units.',
  has_open_visits:
    'This contract has scheduled visits. Complete or cancel them first.',
  invalid_period: 'The end date cannot be before the start date.',
  open_visit_not_covered:
    'A scheduled visit includes a unit that you removed. Keep the unit, or cancel the visit first.',
  open_visit_outside_period:
    'A scheduled visit falls outside these dates. Change the dates, or reschedule the visit first.',
  too_few_visits:
    'The contract must include at least as many visits as are already used or scheduled.',
};
