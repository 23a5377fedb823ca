import {SectionHeader} from '../../../shared/components';
import type {Absence} from '../utils/absence.utils';
import {AbsenceCard} from './AbsenceCard';

interface AbsenceSectionProps {
  title: string;
  absences: Absence[];
}

export function AbsenceSection({title, absences}: AbsenceSectionProps) {
  if (absences.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      {absences.map(absence => (
        <AbsenceCard
          key={`${absence.period.engineerId}:${absence.period.fromDate}`}
          absence={absence}
        />
      ))}
    </>
  );
}
