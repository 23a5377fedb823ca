import {Children, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {ListCardItem} from './ListCardItem';

interface ListCardProps {
  children: ReactNode;
}

export function ListCard({children}: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}
