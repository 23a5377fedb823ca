import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, ListCard, Row} from '../../../shared/components';
import {formatCount} from '../utils/count.utils';

interface FollowUpsCardProps {
  jobCount: number;
  maxCount: number;
}

/** A single row, so that follow-ups do not push the day's unassigned jobs off the screen. */
export function FollowUpsCard({jobCount, maxCount}: FollowUpsCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <Row
        icon="repeat-outline"
        title={t('dispatch.queues.follow_up')}
        trailing={
          <Badge tone="warning" label={formatCount(jobCount, maxCount)} />
        }
        onPress={() => navigation.navigate('JobQueue', {queue: 'follow_up'})}
      />
    </ListCard>
  );
}
