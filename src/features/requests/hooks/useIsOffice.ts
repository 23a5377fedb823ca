import {DISPATCH_ROLES} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';

export function useIsOffice(): boolean {
  return DISPATCH_ROLES.includes(useCurrentUser().role);
}
