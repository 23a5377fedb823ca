import {useTranslation} from 'react-i18next';
import {Timeline} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {ServiceRequestProps} from '../requests.types';
import {buildTimelineSteps} from '../utils/timeline.utils';

export function RequestTimeline({serviceRequest}: ServiceRequestProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();

  return <Timeline steps={buildTimelineSteps(serviceRequest, t, formatters)} />;
}
