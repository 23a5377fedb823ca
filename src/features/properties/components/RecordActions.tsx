import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ButtonRow, ErrorNotice, SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useToast} from '../../../shared/hooks/useToast';
import type {useDeleteProperty} from '../hooks/useProperties';
import type {useDeleteUnit} from '../hooks/useUnits';

interface RecordActionsProps {
  kind: 'property' | 'unit';
  id: string;
  label: string;
  deletion: ReturnType<typeof useDeleteProperty | typeof useDeleteUnit>;
  onEdit: () => void;
}

/** Edit and Delete for the record of a detail screen, which closes after the deletion. */
export function RecordActions({
  kind,
  id,
  label,
  deletion,
  onEdit,
}: RecordActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  function handleDeleted() {
    showToast(t(`properties.${kind}.deleted`));
    navigation.goBack();
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('properties.deleteTitle', {label}),
      message: t(`properties.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({path: {id}}, {onSuccess: handleDeleted});
    }
  }

  return (
    <>
      <ErrorNotice error={deletion.error} onRetry={handleDelete} />
      <ButtonRow>
        <SubmitButton
          variant="tinted"
          icon="create-outline"
          label={t('common.edit')}
          accessibilityLabel={t(`properties.${kind}.editTitle`)}
          offlineMessage={null}
          onPress={onEdit}
        />
        <SubmitButton
          variant="destructive"
          icon="trash-outline"
          label={t('common.delete')}
          accessibilityLabel={t(`properties.${kind}.delete`)}
          offlineMessage={null}
          isLoading={deletion.isPending}
          onPress={handleDelete}
        />
      </ButtonRow>
    </>
  );
}
