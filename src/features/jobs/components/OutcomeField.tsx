import {useTranslation} from 'react-i18next';
import type {Outcome} from '../../../services/api';
import {
  Icon,
  ListCard,
  Note,
  SectionHeader,
  SelectionRow,
} from '../../../shared/components';
import {OUTCOME_ICONS} from '../../requests';
import {OUTCOMES} from '../hooks/useCompletionForm';

interface OutcomeFieldProps {
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeField({value, onChange}: OutcomeFieldProps) {
  const {t} = useTranslation();

  return (
    <>
      <SectionHeader title={t('jobs.completion.outcome')} />
      <ListCard>
        {OUTCOMES.map(outcome => (
          <SelectionRow
            key={outcome}
            role="radio"
            leading={
              <Icon
                name={OUTCOME_ICONS[outcome]}
                size={22}
                tone={outcome === 'resolved' ? 'success' : 'warning'}
              />
            }
            title={t(`jobs.outcomes.${outcome}`)}
            isSelected={outcome === value}
            onPress={() => onChange(outcome)}
          />
        ))}
      </ListCard>
      {value !== 'resolved' && (
        <Note
          icon="information-circle-outline"
          text={t('jobs.completion.officeFollowsUp')}
        />
      )}
    </>
  );
}
