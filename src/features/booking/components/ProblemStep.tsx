import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {Screen, Text, TextField} from '../../../shared/components';
import {PhotoPickerField} from '../../photos';
import {DESCRIPTION_LENGTH, type Booking} from '../hooks/useBooking';
import {QuoteFooter} from './QuoteFooter';
import {SymptomPills} from './SymptomPills';

interface ProblemStepProps {
  header: ReactNode;
  booking: Booking;
  onContinue: () => void;
}

export function ProblemStep({header, booking, onContinue}: ProblemStepProps) {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isValidated, setIsValidated] = useState(false);
  const {draft, uploads, descriptionError} = booking;

  const handleDescriptionChange = (description: string) =>
    booking.updateDraft({description});

  function handleContinue() {
    if (descriptionError) {
      setIsValidated(true);
      inputRef.current?.focus();
    } else {
      onContinue();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <QuoteFooter
          booking={booking}
          canContinue={uploads.isReady}
          onContinue={handleContinue}
        />
      }>
      <Text role="heading" variant="title">
        {t('booking.problem.heading')}
      </Text>
      <SymptomPills
        description={draft.description}
        onChange={handleDescriptionChange}
      />
      <TextField
        ref={inputRef}
        label={t('booking.problem.description')}
        isLabelHidden
        placeholder={t('booking.problem.placeholder')}
        hint={t('booking.problem.minLength', {min: DESCRIPTION_LENGTH.min})}
        error={isValidated ? descriptionError : undefined}
        characterLimit={DESCRIPTION_LENGTH.max}
        multiline
        value={draft.description}
        onChangeText={handleDescriptionChange}
        style={styles.description}
      />
      <PhotoPickerField
        uploads={uploads}
        title={t('booking.problem.photos')}
        hint={t('booking.problem.photosHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({description: {minHeight: 144}});
