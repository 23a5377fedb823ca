import {useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapMarker} from '../../../services/platform';
import {joinDetails} from '../../../shared/utils/text.utils';
import {StaffMapPin} from '../components/StaffMapPin';
import {
  groupJobsBySite,
  PIN_APPEARANCES,
  type MapJob,
  type MapSelection,
} from '../utils/staffMap.utils';

/** Android redraws a marker's bitmap whenever its element changes, so equal props share one element. */
function usePinElementCache() {
  const [elements] = useState(() => new Map<string, ReactElement>());

  return (props: ComponentProps<typeof StaffMapPin>): ReactElement => {
    const cacheKey = JSON.stringify(props);
    const element = elements.get(cacheKey) ?? <StaffMapPin {...props} />;
    elements.set(cacheKey, element);
    return element;
  };
}

/** Returns the markers in drawing order: urgent jobs cover the others, and engineers cover jobs. */
export function useMapMarkers(
  jobs: MapJob[],
  selection: MapSelection | null,
  onSelect: (selection: MapSelection) => void,
): MapMarker[] {
  const {t} = useTranslation();
  const getPinElement = usePinElementCache();
  const isSelected = (type: MapSelection['type'], job: MapJob) =>
    selection?.type === type && selection.requestId === job.id;

  function buildSiteMarker(siteJobs: MapJob[]): MapMarker {
    const job =
      siteJobs.find(candidate => isSelected('job', candidate)) ?? siteJobs[0];
    const jobCount = siteJobs.length;
    return {
      id: job.siteId,
      coordinates: job.coordinates,
      label: joinDetails(
        job.reference,
        job.customerName,
        t(`tracking.map.pins.${job.pinKind}`),
        jobCount > 1 &&
          t('tracking.map.jobPosition', {
            current: siteJobs.indexOf(job) + 1,
            total: jobCount,
          }),
      ),
      children: getPinElement({
        ...PIN_APPEARANCES[job.pinKind],
        isSelected: isSelected('job', job),
        jobCount,
      }),
      onPress: () => onSelect({type: 'job', requestId: job.id}),
    };
  }

  function buildEngineerMarkers(job: MapJob): MapMarker[] {
    if (!job.engineerLocation) {
      return [];
    }
    const name = job.engineerName ?? '';
    return [
      {
        id: job.engineerLocation.engineerId,
        coordinates: job.engineerLocation,
        label: t('tracking.map.engineerPin', {name}),
        children: getPinElement({
          icon: 'car',
          name,
          isSelected: isSelected('engineer', job),
        }),
        onPress: () => onSelect({type: 'engineer', requestId: job.id}),
      },
    ];
  }

  return [
    ...groupJobsBySite(jobs).map(buildSiteMarker).reverse(),
    ...jobs.flatMap(buildEngineerMarkers),
  ];
}
