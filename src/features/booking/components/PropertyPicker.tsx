import {useTranslation} from 'react-i18next';
import type {PropertyRead} from '../../../services/api';
import {OptionSheet, Pill, PillGroup} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';

const MAX_INLINE_COUNT = 4;

interface PropertyPickerProps {
  properties: PropertyRead[];
  value: PropertyRead;
  onChange: (propertyId: string) => void;
  onAdd: () => void;
}

/** A long list displays only the selected property, and opens whole in a sheet. */
export function PropertyPicker({
  properties,
  value,
  onChange,
  onAdd,
}: PropertyPickerProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const sheet = useDisclosure();
  const isCollapsed = properties.length > MAX_INLINE_COUNT;

  function handleSelect(propertyId: string) {
    if (propertyId !== value.id) {
      onChange(propertyId);
    }
  }

  return (
    <>
      <PillGroup>
        {(isCollapsed ? [value] : properties).map(({id, label}) => (
          <Pill
            key={id}
            role="radio"
            label={label}
            isSelected={id === value.id}
            onPress={() => handleSelect(id)}
          />
        ))}
        {isCollapsed && (
          <Pill
            icon="swap-horizontal"
            label={t('booking.selection.changeProperty')}
            onPress={sheet.open}
          />
        )}
        <Pill
          icon="add"
          label={t('properties.addProperty')}
          isDisabled={isOffline}
          onPress={onAdd}
        />
      </PillGroup>
      <OptionSheet
        title={t('properties.title')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={properties.map(({id, label, addressText}) => ({
          value: id,
          label,
          description: addressText,
        }))}
        value={value.id}
        onChange={handleSelect}
      />
    </>
  );
}
