import type {ContractRead} from '../../../services/api';

export function countRemainingVisits(contract: ContractRead): number {
  return (
    contract.visitsIncluded - contract.visitsUsed - contract.openVisitCount
  );
}

/** Chooses which contract to suggest. The server decides whether the booking may use it. */
export function findCoveringContract(
  contracts: ContractRead[],
  unitIds: string[],
  visitDate: string,
): ContractRead | undefined {
  return contracts.find(
    contract =>
      unitIds.length > 0 &&
      unitIds.every(id => contract.unitIds.includes(id)) &&
      contract.status === 'active' &&
      contract.startDate <= visitDate &&
      visitDate <= contract.endDate &&
      countRemainingVisits(contract) > 0,
  );
}
