import type {ReactNode} from 'react';
import {ListCard} from '../ui/ListCard';
import {SelectionRow} from '../ui/SelectionRow';
import {Sheet, type BaseSheetProps} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends BaseSheetProps {
  options: ReadonlyArray<Option<Value>>;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function OptionSheet<const Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map(option => (
          <SelectionRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
