import type {TFunction} from 'i18next';

const FAULTS = [
  'notCooling',
  'leaking',
  'noisy',
  'badSmell',
  'noPower',
] as const;

export const SYMPTOMS = [...FAULTS, 'noFault'] as const;

type Symptom = (typeof SYMPTOMS)[number];

export function getSymptomSentence(symptom: Symptom, t: TFunction): string {
  return t(`booking.symptoms.${symptom}.sentence`);
}

function joinSentences(sentences: string[]): string {
  return sentences
    .map(sentence => sentence.trim())
    .filter(Boolean)
    .join(' ');
}

function removeSentence(description: string, sentence: string): string {
  return joinSentences(description.split(sentence));
}

/**
 * Adds or removes the sentence of `symptom`, and keeps everything that the user typed.
 * `noFault` and the faults exclude each other.
 */
export function toggleSymptom(
  description: string,
  symptom: Symptom,
  t: TFunction,
): string {
  const sentence = getSymptomSentence(symptom, t);
  if (description.includes(sentence)) {
    return removeSentence(description, sentence);
  }
  const excludedSymptoms: readonly Symptom[] =
    symptom === 'noFault' ? FAULTS : ['noFault'];
  const remainingText = excludedSymptoms
    .map(excludedSymptom => getSymptomSentence(excludedSymptom, t))
    .reduce(removeSentence, description);
  return joinSentences([remainingText, sentence]);
}
