import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ListCard, NumberStepper} from '../../../shared/components';
import {MAX_VISIT_COUNT, type ContractTerms} from '../hooks/useContractForm';

interface VisitCountFieldsProps {
  control: Control<ContractTerms>;
}

export function VisitCountFields({control}: VisitCountFieldsProps) {
  const {t} = useTranslation();
  const {field: included} = useController({control, name: 'visitsIncluded'});
  const {field: used} = useController({control, name: 'visitsUsed'});

  return (
    <ListCard>
      <NumberStepper
        label={t('contracts.form.visitsIncluded')}
        hint={t('contracts.form.visitsIncludedHint')}
        value={included.value}
        min={Math.max(used.value, 1)}
        max={MAX_VISIT_COUNT}
        onChange={included.onChange}
      />
      <NumberStepper
        label={t('contracts.form.visitsUsed')}
        hint={t('contracts.form.visitsUsedHint')}
        value={used.value}
        min={0}
        max={included.value}
        onChange={used.onChange}
      />
    </ListCard>
  );
}
