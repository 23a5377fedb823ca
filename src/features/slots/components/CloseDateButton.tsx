import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {useCloseDate} from '../hooks/useSlots';

interface CloseDateButtonProps {
  date: string;
  isClosed: boolean;
  onClosed: () => void;
}

export function CloseDateButton({
  date,
  isClosed,
  onClosed,
}: CloseDateButtonProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending, error} = useCloseDate();
  const dateText = useFormatters().formatDate(date);
  const closedText = t('slots.closedDates.closed', {date: dateText});

  function handleSuccess() {
    showToast(closedText);
    onClosed();
  }

  return (
    <SubmitButton
      icon="lock-closed-outline"
      label={
        isClosed ? closedText : t('slots.closedDates.close', {date: dateText})
      }
      isDisabled={isClosed}
      isLoading={isPending}
      error={error}
      onPress={() => mutate({path: {date}}, {onSuccess: handleSuccess})}
    />
  );
}
