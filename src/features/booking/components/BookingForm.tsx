import {useTranslation} from 'react-i18next';
import {BackHeader, Note} from '../../../shared/components';
import type {BookingCatalog, BookingScope} from '../booking.types';
import {useBooking} from '../hooks/useBooking';
import {useCallerName} from '../hooks/useBookingQueries';
import {STEPS, useBookingStep} from '../hooks/useBookingStep';
import {useBookingSubmission} from '../hooks/useBookingSubmission';
import {AlreadyBookedStep} from './AlreadyBookedStep';
import {ProblemStep} from './ProblemStep';
import {ScheduleStep} from './ScheduleStep';
import {SelectionStep} from './SelectionStep';

interface BookingFormProps {
  scope: BookingScope;
  catalog: BookingCatalog;
}

export function BookingForm({scope, catalog}: BookingFormProps) {
  const {t} = useTranslation();
  const booking = useBooking(scope, catalog);
  const callerName = useCallerName(scope.ownerId);
  const submission = useBookingSubmission(booking);
  const {step, setStep, goBack} = useBookingStep(
    booking,
    submission.bookedRequestId !== undefined,
  );

  function handleDiscard() {
    submission.clearError();
    booking.discardDraft();
  }

  // An error of the last attempt does not apply to work that may have changed since.
  function openScheduleStep() {
    submission.clearError();
    setStep(STEPS.schedule);
  }

  if (submission.bookedRequestId) {
    return (
      <AlreadyBookedStep
        requestId={submission.bookedRequestId}
        onDiscardDraft={handleDiscard}
      />
    );
  }

  const header = (
    <BackHeader
      title={t(
        scope.isFollowUp ? 'serviceTypes.builtIn.follow_up' : 'booking.title',
      )}
      step={{current: step, total: STEPS.schedule}}
      onBack={goBack}>
      {callerName ? (
        <Note
          icon="person-outline"
          text={t('booking.forCaller', {name: callerName})}
        />
      ) : null}
    </BackHeader>
  );
  const stepProps = {header, booking};

  switch (step) {
    case STEPS.selection:
      return (
        <SelectionStep
          {...stepProps}
          onContinue={() => setStep(STEPS.problem)}
          onStartOver={handleDiscard}
        />
      );
    case STEPS.problem:
      return <ProblemStep {...stepProps} onContinue={openScheduleStep} />;
    default:
      return (
        <ScheduleStep
          {...stepProps}
          submission={submission}
          onChangeWork={() => setStep(STEPS.selection)}
        />
      );
  }
}
