import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES, LANGUAGES, type Language} from '../../../i18n';
import {Field, Pill, PillGroup} from '../../../shared/components';

interface LanguageFieldProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageField({value, onChange}: LanguageFieldProps) {
  const {t} = useTranslation();

  return (
    <Field
      label={t('customers.form.language')}
      hint={t('customers.form.languageHint')}>
      <PillGroup>
        {LANGUAGES.map(language => (
          <Pill
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isSelected={language === value}
            onPress={() => onChange(language)}
          />
        ))}
      </PillGroup>
    </Field>
  );
}
