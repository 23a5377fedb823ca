import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatformServices} from '../../../services/platform';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** 0 means no rating. */
  value: number;
  /** Omit for a read-only display. */
  onChange?: (value: number) => void;
  size?: number;
}

export function StarRating({
  value,
  onChange,
  size = onChange ? 34 : 16,
}: StarRatingProps) {
  const {t} = useTranslation();
  const {haptics} = usePlatformServices();

  function handleSelect(rating: number) {
    haptics.trigger('selection');
    onChange?.(rating);
  }

  function renderStar(rating: number) {
    return (
      <Icon
        key={rating}
        name={rating <= Math.round(value) ? 'star' : 'star-outline'}
        size={size}
        color="star"
      />
    );
  }

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common.stars', {count: value})}
        style={styles.row}>
        {RATINGS.map(renderStar)}
      </View>
    );
  }
  return (
    <View role="radiogroup" style={[styles.row, styles.input]}>
      {RATINGS.map(rating => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={t('common.stars', {count: rating})}
          onPress={() => handleSelect(rating)}
          style={styles.touchTarget}>
          {renderStar(rating)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2},
  input: {justifyContent: 'center'},
  touchTarget: {padding: 5},
});
