import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../services/api';
import {
  BackHeader,
  EmptyState,
  GridSkeleton,
  PillBar,
  QueryView,
  Screen,
  SkeletonGroup,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {EngineersSection} from '../components/EngineersSection';
import {FigureGrid} from '../components/FigureGrid';
import {PeriodStepper} from '../components/PeriodStepper';
import {ReportActions} from '../components/ReportActions';
import {RevenueCard, RevenueCardSkeleton} from '../components/RevenueCard';
import {useReport} from '../hooks/useReports';
import {
  calculatePeriod,
  PERIOD_UNITS,
  type PeriodUnit,
} from '../utils/period.utils';

const SKELETON = (
  <>
    <RevenueCardSkeleton />
    <SkeletonGroup>
      <GridSkeleton cardHeight={112} />
    </SkeletonGroup>
  </>
);

export function ReportsScreen() {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const period = calculatePeriod(unit, currentDate, offset);
  const query = useReport(period);

  function handleUnitChange(newUnit: PeriodUnit) {
    setUnit(newUnit);
    setOffset(0);
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <BackHeader
          variant="brand"
          title={t('reports.title')}
          accessory={<ReportActions period={period} />}>
          <PeriodStepper
            unit={unit}
            period={period}
            offset={offset}
            onOffsetChange={setOffset}
          />
        </BackHeader>
      }>
      <PillBar
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`reports.units.${value}`),
        }))}
        value={unit}
        onChange={handleUnitChange}
      />
      <QueryView query={query} skeleton={SKELETON}>
        {report => <ReportContent key={`${unit}:${offset}`} report={report} />}
      </QueryView>
    </Screen>
  );
}

function ReportContent({report}: {report: Report}) {
  const {t} = useTranslation();

  if (report.engineers.length === 0) {
    return (
      <EmptyState
        illustration="money"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RevenueCard report={report} />
      <FigureGrid figures={report.totals} />
      <EngineersSection engineers={report.engineers} />
    </>
  );
}
