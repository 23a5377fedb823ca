import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../../theme';
import {Card} from './Card';
import {ListCard} from './ListCard';
import {Skeleton} from './Skeleton';
import {SkeletonGroup} from './SkeletonGroup';

interface ContentSkeletonProps {
  layout: 'rows' | 'cards' | 'detail' | 'form';
  count?: number;
}

export function ContentSkeleton({layout, count = 3}: ContentSkeletonProps) {
  const indexes = Array.from({length: count}, (_, index) => index);
  const rows = (
    <ListCard>
      {indexes.map(index => (
        <RowShape key={index} />
      ))}
    </ListCard>
  );

  return (
    <SkeletonGroup>
      {layout === 'rows' && rows}
      {layout === 'cards' && indexes.map(index => <CardShape key={index} />)}
      {layout === 'form' && indexes.map(index => <FieldShape key={index} />)}
      {layout === 'detail' && (
        <>
          <Skeleton width="55%" height={24} />
          <CardShape />
          <Skeleton width="30%" height={16} />
          {rows}
        </>
      )}
    </SkeletonGroup>
  );
}

function RowShape() {
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.tile} height={sizes.tile} />
      <View style={styles.lines}>
        <Skeleton width="50%" height={14} />
        <Skeleton width="75%" />
      </View>
    </View>
  );
}

function CardShape() {
  return (
    <Card>
      <RowShape />
      <Skeleton height={5} />
      <Skeleton width="40%" />
    </Card>
  );
}

function FieldShape() {
  return (
    <View style={styles.field}>
      <Skeleton width="30%" height={14} />
      <Skeleton height={sizes.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
  field: {gap: spacing.sm},
});
