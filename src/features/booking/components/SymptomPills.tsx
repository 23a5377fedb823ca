import {useTranslation} from 'react-i18next';
import {Pill, PillGroup} from '../../../shared/components';
import {
  getSymptomSentence,
  SYMPTOMS,
  toggleSymptom,
} from '../utils/symptom.utils';

interface SymptomPillsProps {
  description: string;
  onChange: (description: string) => void;
}

export function SymptomPills({description, onChange}: SymptomPillsProps) {
  const {t} = useTranslation();

  return (
    <PillGroup>
      {SYMPTOMS.map(symptom => (
        <Pill
          key={symptom}
          role="checkbox"
          label={t(`booking.symptoms.${symptom}.label`)}
          isSelected={description.includes(getSymptomSentence(symptom, t))}
          onPress={() => onChange(toggleSymptom(description, symptom, t))}
        />
      ))}
    </PillGroup>
  );
}
