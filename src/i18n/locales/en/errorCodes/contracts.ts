export const contractsErrorCodes = {
  contract_inactive: 'This contract has ended or was cancelled.',
  no_visits_left:
    'All the visits in this contract are used or already scheduled.',
  outside_contract_period:
    'That date is outside the contract period. Pick another.',
  units_not_covered: 'The contract does not cover all of these units.',
};
