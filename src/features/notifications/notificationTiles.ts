import type {NotificationKind} from '../../services/api';
import type {IconName} from '../../shared/components';
import type {Tone} from '../../theme';

interface NotificationTile {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_TILE: NotificationTile = {
  icon: 'notifications-outline',
  tone: 'info',
};

const TILES_BY_KIND: Record<NotificationKind, NotificationTile> = {
  booked: {icon: 'calendar-outline', tone: 'info'},
  assigned: {icon: 'person-outline', tone: 'indigo'},
  on_the_way: {icon: 'car-outline', tone: 'info'},
  in_progress: {icon: 'build-outline', tone: 'purple'},
  completed: {icon: 'checkmark', tone: 'success'},
  follow_up_required: {icon: 'repeat-outline', tone: 'warning'},
  no_access: {icon: 'lock-closed-outline', tone: 'warning'},
  called_off_on_site: {icon: 'hand-left-outline', tone: 'neutral'},
  cancelled: {icon: 'close', tone: 'danger'},
  expired: {icon: 'hourglass-outline', tone: 'danger'},
  rescheduled: {icon: 'time-outline', tone: 'indigo'},
  reassigned: {icon: 'swap-horizontal', tone: 'indigo'},
  payment_returned: {icon: 'arrow-undo-outline', tone: 'warning'},
  refunded: {icon: 'arrow-undo-outline', tone: 'success'},
  charge_proposed: {icon: 'receipt-outline', tone: 'warning'},
  charge_withdrawn: {icon: 'receipt-outline', tone: 'neutral'},
  charge_paid: {icon: 'card-outline', tone: 'success'},
  visit_reminder: {icon: 'alarm-outline', tone: 'info'},
  contract_visit_due: {icon: 'shield-checkmark-outline', tone: 'success'},
  contract_ending: {icon: 'shield-outline', tone: 'warning'},
  job_assigned: {icon: 'briefcase-outline', tone: 'indigo'},
  job_rescheduled: {icon: 'time-outline', tone: 'indigo'},
  job_removed: {icon: 'swap-horizontal', tone: 'neutral'},
  job_charge_approved: {icon: 'receipt-outline', tone: 'success'},
  job_charge_declined: {icon: 'receipt-outline', tone: 'danger'},
  job_charge_paid: {icon: 'card-outline', tone: 'success'},
  job_cancelled: {icon: 'close', tone: 'danger'},
  job_created: {icon: 'calendar-outline', tone: 'info'},
};

export function getNotificationTile(kind: NotificationKind): NotificationTile {
  // A newer server can send a kind that this release does not know.
  return TILES_BY_KIND[kind] ?? DEFAULT_TILE;
}
