import {StyleSheet, View} from 'react-native';
import type {ExtraChargeRead} from '../../../services/api';
import {Avatar, Card, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';

interface ChargeNoteCardProps {
  extraCharge: ExtraChargeRead;
}

export function ChargeNoteCard({extraCharge}: ChargeNoteCardProps) {
  const {proposedByName, createdAt, note} = extraCharge;
  const {formatTimestamp} = useFormatters();

  return (
    <Card style={styles.card}>
      <Avatar name={proposedByName} />
      <View style={styles.text}>
        <Text variant="bodyStrong">
          {joinDetails(proposedByName, formatTimestamp(createdAt))}
        </Text>
        <Text variant="caption">{note}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  text: {flex: 1, justifyContent: 'center'},
});
