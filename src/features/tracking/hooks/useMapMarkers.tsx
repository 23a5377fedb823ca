import {useState, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapMarker} from '../../../services/platform';
import {MapPin} from '../../../shared/components';
import {joinDetails} from '../../../shared/utils/text.utils';
import {
  groupJobsByProperty,
  PIN_APPEARANCES,
  type MapJob,
  type MapSelection,
} from '../utils/staffMap.utils';

/** Android redraws a marker's bitmap whenever its element changes, so equal props share one element. */
function usePinElementCache() {
  const [elements] = useState(() => new Map<string, ReactElement>());

  return (props: ComponentProps<typeof MapPin>): ReactElement => {
    const cacheKey = JSON.stringify(props);
    const element = elements.get(cacheKey) ?? <MapPin {...props} />;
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

  function buildPropertyMarker(propertyJobs: MapJob[]): MapMarker {
    const job =
      propertyJobs.find(candidate => isSelected('job', candidate)) ??
      propertyJobs[0];
    return {
      id: job.propertyId,
      coordinates: job.coordinates,
      label: joinDetails(
        job.reference,
        job.customerName,
        t(`tracking.map.pins.${job.pinKind}`),
      ),
      children: getPinElement({
        ...PIN_APPEARANCES[job.pinKind],
        isSelected: isSelected('job', job),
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
    ...groupJobsByProperty(jobs).map(buildPropertyMarker).reverse(),
    ...jobs.flatMap(buildEngineerMarkers),
  ];
}
