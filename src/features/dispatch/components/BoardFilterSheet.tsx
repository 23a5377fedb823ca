import {useTranslation} from 'react-i18next';
import {
  Button,
  ListCard,
  MonthCalendar,
  Pill,
  PillGroup,
  SelectionRow,
  Sheet,
  Text,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {STATUS_GROUPS, type BoardFilter} from '../hooks/useBoardFilter';

interface BoardFilterSheetProps {
  filter: BoardFilter;
  unassignedDates: string[] | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardFilterSheet({
  filter,
  unassignedDates,
  isOpen,
  onClose,
}: BoardFilterSheetProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();

  return (
    <Sheet
      title={t('dispatch.filter.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('dispatch.filter.apply')} onPress={onClose} />}>
      <PillGroup>
        {STATUS_GROUPS.map(group => (
          <Pill
            key={group}
            role="radio"
            label={t(`dispatch.statusGroups.${group}`)}
            isSelected={group === filter.statusGroup}
            onPress={() => filter.setStatusGroup(group)}
          />
        ))}
      </PillGroup>
      <ListCard>
        <SelectionRow
          role="switch"
          title={t('dispatch.filter.allDates')}
          isSelected={filter.date === undefined}
          onPress={() => filter.setDate(filter.date ? undefined : currentDate)}
        />
      </ListCard>
      <MonthCalendar
        value={filter.date}
        onChange={filter.setDate}
        markedDates={unassignedDates}
      />
      <Text variant="caption" align="center">
        {t('dispatch.filter.legend')}
      </Text>
    </Sheet>
  );
}
