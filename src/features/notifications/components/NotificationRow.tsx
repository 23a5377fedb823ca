import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NotificationRead} from '../../../services/api';
import {
  Icon,
  IconTile,
  Text,
  Touchable,
  WrappingRow,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {getNotificationTile} from '../notificationTiles';

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

/** Inserts a word joiner, without which a line can end in the middle of "CS-10482". */
function preventReferenceBreaks(text: string): string {
  return text.replace(/-(?=\d)/g, '-\u2060');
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
        <WrappingRow
          style={styles.titleLine}
          trailing={
            <View style={styles.time}>
              <Text variant="caption" color={isUnread ? 'primary' : undefined}>
                {time}
              </Text>
              {isUnread && <Icon name="ellipse" size={10} color="primary" />}
            </View>
          }>
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        </WrappingRow>
        <Text variant="caption">{preventReferenceBreaks(body)}</Text>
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
  titleLine: {alignItems: 'flex-start', rowGap: 0},
  time: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 2},
});
