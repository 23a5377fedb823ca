import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NotificationRead} from '../../../services/api';
import {Icon, IconTile, Text, Touchable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {getNotificationTile} from '../notificationTiles';

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({notification, onPress}: NotificationRowProps) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {kind, title, body, sentAt} = notification;
  const isUnread = !notification.read;
  const time = formatTime(sentAt);

  return (
    <Touchable
      aria-label={joinDetails(
        isUnread && t('notifications.unread'),
        title,
        body,
        time,
      )}
      onPress={onPress}
      style={styles.row}>
      <IconTile {...getNotificationTile(kind)} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant={isUnread ? 'bodyStrong' : 'body'} style={styles.title}>
            {title}
          </Text>
          <View style={styles.time}>
            <Text variant="caption" color={isUnread ? 'primary' : undefined}>
              {time}
            </Text>
            {isUnread && <Icon name="ellipse" size={10} color="primary" />}
          </View>
        </View>
        <Text variant="caption">{body}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the list item's vertical padding.
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 2},
  titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  title: {flex: 1},
  time: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2},
});
