export {NewRequestButton} from './components/NewRequestButton';
export {ProblemCard} from './components/ProblemCard';
export {RatingCard} from './components/RatingCard';
export {ReceiptButton} from './components/ReceiptButton';
export {RequestCard} from './components/RequestCard';
export {RescheduleSheet} from './components/RescheduleSheet';
export {WorkReportSection} from './components/WorkReportSection';
export {
  useChangeStatus,
  useReassignRequest,
  useServiceRequests,
} from './hooks/useServiceRequests';
export {requestsRoutes, type RequestsParamList} from './routes';
export {RequestsScreen} from './screens/RequestsScreen';
export {OPEN_STATUSES, OUTCOME_ICONS} from './utils/status.utils';
