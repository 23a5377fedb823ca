import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';

interface RestoredDraftNoticeProps {
  onStartOver: () => void;
}

export function RestoredDraftNotice({onStartOver}: RestoredDraftNoticeProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function handleStartOver() {
    const isConfirmed = await confirm({
      title: t('booking.selection.startOverTitle'),
      message: t('booking.selection.startOverMessage'),
      confirmLabel: t('booking.selection.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onStartOver();
    }
  }

  return (
    <Notice
      icon="bookmark-outline"
      message={t('booking.selection.draftRestored')}
      action={{
        label: t('booking.selection.startOver'),
        onPress: handleStartOver,
      }}
    />
  );
}
