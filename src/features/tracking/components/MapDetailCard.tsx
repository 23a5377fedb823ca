import type {MapFilter, MapJob, MapSelection} from '../utils/staffMap.utils';
import {EngineerPinCard} from './EngineerPinCard';
import {JobPinCard} from './JobPinCard';
import {MapSummaryCard} from './MapSummaryCard';

interface MapDetailCardProps {
  jobs: MapJob[];
  filter: MapFilter;
  selection: MapSelection | null;
  onSelect: (selection: MapSelection) => void;
}

/** Describes the selected pin, or the whole map. An engineer who arrives is replaced by the job. */
export function MapDetailCard({
  jobs,
  filter,
  selection,
  onSelect,
}: MapDetailCardProps) {
  const job = jobs.find(({id}) => id === selection?.requestId);

  if (job === undefined) {
    return <MapSummaryCard jobs={jobs} filter={filter} />;
  }
  if (selection?.type === 'engineer' && job.engineerLocation) {
    return <EngineerPinCard job={job} location={job.engineerLocation} />;
  }
  return (
    <JobPinCard
      job={job}
      siteJobs={jobs.filter(({siteId}) => siteId === job.siteId)}
      onSelectJob={requestId => onSelect({type: 'job', requestId})}
    />
  );
}
