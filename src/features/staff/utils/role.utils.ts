import type {Role} from '../../../services/api';
import type {IconName} from '../../../shared/components';
import type {Tone} from '../../../theme';

export const ROLE_STYLES: Record<Role, {icon: IconName; tone: Tone}> = {
  customer: {icon: 'person-outline', tone: 'neutral'},
  engineer: {icon: 'construct-outline', tone: 'info'},
  dispatcher: {icon: 'headset-outline', tone: 'indigo'},
  manager: {icon: 'briefcase-outline', tone: 'purple'},
};
