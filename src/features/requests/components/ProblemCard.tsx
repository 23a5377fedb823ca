import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '../../../shared/components';
import {useHasLargeText} from '../../../shared/hooks/useFontScale';
import {PhotoGrid} from '../../photos';
import type {ServiceRequestProps} from '../requests.types';

// A longer description needs the whole width of the card.
const MAX_INLINE_DESCRIPTION_LENGTH = 120;

export function ProblemCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const hasLargeText = useHasLargeText();
  const {status, description} = serviceRequest;
  // WorkReportSection displays a completed request's photos, as "Before".
  const photos = status === 'completed' ? [] : serviceRequest.photos;
  const hasInlinePhoto =
    photos.length === 1 &&
    description.length <= MAX_INLINE_DESCRIPTION_LENGTH &&
    !hasLargeText;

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
