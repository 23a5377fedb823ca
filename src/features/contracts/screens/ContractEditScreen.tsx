import type {ScreenProps} from '../../../shared/navigation';
import {EditContractView} from '../components/EditContractView';
import {NewContractView} from '../components/NewContractView';

export function ContractEditScreen({
  route: {params},
}: ScreenProps<'ContractEdit'>) {
  return 'contractId' in params ? (
    <EditContractView contractId={params.contractId} />
  ) : (
    <NewContractView customerId={params.customerId} />
  );
}
