import {useTranslation} from 'react-i18next';
import type {EngineerFit} from '../../../services/api';
import {Avatar, Badge, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';

interface EngineerFitRowProps {
  engineer: EngineerFit;
  isBestFit?: boolean;
}

export function EngineerFitRow({
  engineer: {name, jobCount, distanceMeters, isBusy},
  isBestFit = false,
}: EngineerFitRowProps) {
  const {t} = useTranslation();
  const distance = useFormatters().formatDistance(distanceMeters);

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        jobCount === 0
          ? t('dispatch.fit.noJobs', {distance})
          : t('dispatch.fit.jobs', {count: jobCount, distance})
      }
      numberOfLines={2}
      trailing={
        isBusy ? (
          <Badge tone="warning" label={t('dispatch.fit.busy')} />
        ) : (
          isBestFit && <Badge tone="success" label={t('dispatch.fit.best')} />
        )
      }
    />
  );
}
