import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListCard,
  SelectionRow,
  Sheet,
} from '../../../shared/components';
import {useToast} from '../../../shared/hooks/useToast';
import {toggleItem} from '../../../shared/utils/array.utils';
import {useWeekdayName} from '../hooks/useWeekdayName';
import {WEEKDAYS} from '../utils/template.utils';

interface CopyWeekdaySheetProps {
  sourceWeekday: number;
  isOpen: boolean;
  onClose: () => void;
  onCopy: (targetWeekdays: number[]) => void;
}

export function CopyWeekdaySheet({
  sourceWeekday,
  isOpen,
  onClose,
  onCopy,
}: CopyWeekdaySheetProps) {
  const {t} = useTranslation();
  const getWeekdayName = useWeekdayName();
  const showToast = useToast();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  function handleClose() {
    setTargetWeekdays([]);
    onClose();
  }

  function handleCopy() {
    onCopy(targetWeekdays);
    showToast(t('slots.template.copied', {count: targetWeekdays.length}));
    handleClose();
  }

  return (
    <Sheet
      title={t('slots.template.copyTitle', {
        weekday: getWeekdayName(sourceWeekday),
      })}
      isOpen={isOpen}
      onClose={handleClose}
      footer={
        <Button
          label={t('slots.template.copyConfirm')}
          isDisabled={targetWeekdays.length === 0}
          onPress={handleCopy}
        />
      }>
      <ListCard>
        {WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(weekday => (
          <SelectionRow
            key={weekday}
            role="checkbox"
            title={getWeekdayName(weekday)}
            isSelected={targetWeekdays.includes(weekday)}
            onPress={() =>
              setTargetWeekdays(toggleItem(targetWeekdays, weekday))
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
