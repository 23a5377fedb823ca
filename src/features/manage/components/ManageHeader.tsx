import {useTranslation} from 'react-i18next';
import type {ReportFigures} from '../../../services/api';
import {HeaderCounters, TitleHeader} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {NotificationBell} from '../../notifications';
import {useFigureFormatters} from '../../reports';

interface ManageHeaderProps {
  figures: ReportFigures | undefined;
}

export function ManageHeader({figures}: ManageHeaderProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {formatRate, formatRating} = useFigureFormatters();

  return (
    <TitleHeader
      variant="brand"
      overline={t('manage.period')}
      title={t('navigation.tabs.Manage')}
      accessory={<NotificationBell />}>
      <HeaderCounters
        counters={[
          {
            label: t('reports.figures.jobsDone'),
            value: figures && formatNumber(figures.doneJobCount),
          },
          {
            label: t('reports.figures.onTime'),
            value: figures && formatRate(figures.onTimeRate),
          },
          {
            label: t('reports.figures.rating'),
            value: figures && formatRating(figures.averageRating),
          },
        ]}
      />
    </TitleHeader>
  );
}
