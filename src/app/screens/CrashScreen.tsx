import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../shared/components';
import {StandaloneLayout} from '../components/StandaloneLayout';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({onRestart}: CrashScreenProps) {
  const {t} = useTranslation();

  return (
    <StandaloneLayout>
      <EmptyState
        illustration="error"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{
          label: t('navigation.crash.restart'),
          icon: 'refresh',
          onPress: onRestart,
        }}
      />
    </StandaloneLayout>
  );
}
