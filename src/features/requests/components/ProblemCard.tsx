import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../../../shared/components';
import {PhotoGrid} from '../../photos';
import type {ServiceRequestProps} from '../requests.types';

export function ProblemCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const {status, description} = serviceRequest;
  // WorkReportSection displays a completed request's photos, as "Before".
  const photos = status === 'completed' ? [] : serviceRequest.photos;
  const hasInlinePhoto = photos.length === 1;

  // Erasing an account empties its descriptions.
  if (!description) {
    return null;
  }
  return (
    <Card style={hasInlinePhoto && styles.inlineCard}>
      <View style={[styles.text, hasInlinePhoto && styles.inlineText]}>
        <Text role="heading" variant="bodyStrong">
          {t('requests.detail.problem')}
        </Text>
        <Text color="secondaryText">{description}</Text>
      </View>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineCard: {flexDirection: 'row', alignItems: 'center'},
  text: {gap: 2},
  inlineText: {flex: 1},
});
