import {useTranslation} from 'react-i18next';
import type {SlotRead} from '../../../services/api';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useDeleteSlot} from '../hooks/useSlots';

interface DeleteSlotButtonProps {
  slot: SlotRead;
  onDeleted: () => void;
}

export function DeleteSlotButton({slot, onDeleted}: DeleteSlotButtonProps) {
  const {t} = useTranslation();
  const {formatSlot} = useFormatters();
  const confirm = useConfirm();
  const deletion = useDeleteSlot();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('slots.form.deleteTitle'),
      message: t('slots.form.deleteMessage', {slot: formatSlot(slot)}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({path: {id: slot.id}}, {onSuccess: onDeleted});
    }
  }

  return (
    <SubmitButton
      variant="destructive"
      icon="trash-outline"
      label={t('slots.form.delete')}
      offlineMessage={null}
      isLoading={deletion.isPending}
      error={deletion.error}
      onPress={handlePress}
    />
  );
}
