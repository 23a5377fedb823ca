import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod/v3';
import {
  Avatar,
  Card,
  FormTextField,
  StarRating,
  SubmitButton,
  Text,
} from '../../../shared/components';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {spacing} from '../../../theme';
import {useRateRequest} from '../hooks/useServiceRequests';
import type {ServiceRequestProps} from '../requests.types';

const MAX_COMMENT_LENGTH = 1000;

export function RatingForm({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const fields = useFieldSchemas();
  const rateRequest = useRateRequest();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      z.object({
        rating: z.number(),
        comment: fields.optionalText({max: MAX_COMMENT_LENGTH}),
      }),
    ),
    defaultValues: {rating: 0, comment: ''},
  });
  const {field: ratingField} = useController({control, name: 'rating'});
  useDiscardGuard(formState.isDirty);
  const name = serviceRequest.engineerName ?? '';

  const handleSend = handleSubmit(({rating, comment}) =>
    rateRequest.mutate({
      path: {id: serviceRequest.id},
      body: {rating, comment: comment ?? undefined},
    }),
  );

  return (
    <Card>
      <View style={styles.question}>
        <Avatar name={name} />
        <Text role="heading" variant="heading" align="center">
          {name
            ? t('requests.rating.question', {name})
            : t('requests.rating.questionWithoutName')}
        </Text>
      </View>
      <StarRating value={ratingField.value} onChange={ratingField.onChange} />
      {ratingField.value > 0 && (
        <>
          <FormTextField
            control={control}
            name="comment"
            label={t('requests.rating.comment')}
            placeholder={t('requests.rating.commentPlaceholder')}
            isOptional
            multiline
            characterLimit={MAX_COMMENT_LENGTH}
          />
          <SubmitButton
            label={t('requests.rating.send')}
            isLoading={rateRequest.isPending}
            error={rateRequest.error}
            onPress={handleSend}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: {alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs},
});
