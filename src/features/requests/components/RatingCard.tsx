import {useTranslation} from 'react-i18next';
import {Card, Row, StarRating, Text} from '../../../shared/components';
import {useCurrentUser} from '../../auth';
import type {ServiceRequestProps} from '../requests.types';
import {RatingForm} from './RatingForm';

/** The rating of a completed request. Until there is one, only the customer sees a card. */
export function RatingCard({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const isCustomer = useCurrentUser().role === 'customer';
  const {rating, ratingComment} = serviceRequest;

  if (rating === null) {
    return isCustomer && <RatingForm serviceRequest={serviceRequest} />;
  }
  return (
    <Card>
      <Row
        title={t(
          isCustomer
            ? 'requests.rating.thanks'
            : 'requests.rating.fromCustomer',
        )}
        trailing={<StarRating value={rating} size={18} />}
      />
      {ratingComment ? (
        <Text color="secondaryText">{ratingComment}</Text>
      ) : null}
    </Card>
  );
}
