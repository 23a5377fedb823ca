export {RevenueCard, RevenueCardSkeleton} from './components/RevenueCard';
export {useFigureFormatters} from './hooks/useFigureFormatters';
export {useReport} from './hooks/useReports';
export {reportsRoutes, type ReportsParamList} from './routes';
export {calculatePeriod} from './utils/period.utils';
