import {useTranslation} from 'react-i18next';
import {TitleHeader} from '../../../shared/components';
import {useServerTime} from '../../../shared/hooks/useServerTime';
import {getFirstName} from '../../../shared/utils/text.utils';
import {useCurrentUser} from '../../auth';
import {NotificationBell} from '../../notifications';
import {NewRequestButton} from '../../requests';

const GREETING_INTERVAL_MS = 15 * 60 * 1000;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

interface HomeHeaderProps {
  isNewCustomer: boolean;
}

function getDayPart(epochMs: number) {
  const deviceHour = new Date(epochMs).getHours();
  if (deviceHour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return deviceHour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function HomeHeader({isNewCustomer}: HomeHeaderProps) {
  const {t} = useTranslation();
  const {name} = useCurrentUser();
  const dayPart = getDayPart(useServerTime(GREETING_INTERVAL_MS));

  return (
    <TitleHeader
      variant="brand"
      overline={t(`home.greeting.${isNewCustomer ? 'welcome' : dayPart}`)}
      title={getFirstName(name)}
      accessory={<NotificationBell />}>
      {!isNewCustomer && <NewRequestButton variant="inverse" />}
    </TitleHeader>
  );
}
