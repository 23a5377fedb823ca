import {useTranslation} from 'react-i18next';
import {Pill, PillGroup} from '../../../shared/components';

const SYMPTOMS = [
  'notCooling',
  'leaking',
  'noisy',
  'badSmell',
  'noPower',
  'noFault',
] as const;

interface SymptomPillsProps {
  description: string;
  onChange: (description: string) => void;
}

/** Adds or removes `sentence`, and keeps everything that the user typed. */
function toggleSentence(description: string, sentence: string): string {
  const parts = description.includes(sentence)
    ? description.split(sentence)
    : [description, sentence];
  return parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');
}

export function SymptomPills({description, onChange}: SymptomPillsProps) {
  const {t} = useTranslation();

  return (
    <PillGroup>
      {SYMPTOMS.map(symptom => {
        const sentence = t(`booking.symptoms.${symptom}.sentence`);
        return (
          <Pill
            key={symptom}
            role="checkbox"
            label={t(`booking.symptoms.${symptom}.label`)}
            isSelected={description.includes(sentence)}
            onPress={() => onChange(toggleSentence(description, sentence))}
          />
        );
      })}
    </PillGroup>
  );
}
