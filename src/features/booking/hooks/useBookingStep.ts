import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useBackHandler} from '../../../shared/hooks/useBackHandler';
import type {BookingScope} from '../booking.types';
import type {Booking} from './useBooking';

export const STEPS = {selection: 1, problem: 2, schedule: 3};

function getInitialStep({source, isFollowUp}: BookingScope): number {
  if (isFollowUp) {
    return STEPS.problem;
  }
  return source ? STEPS.schedule : STEPS.selection;
}

function getFirstIncompleteStep(booking: Booking): number {
  if (!booking.quoteBody) {
    return STEPS.selection;
  }
  return booking.descriptionError || !booking.uploads.isReady
    ? STEPS.problem
    : STEPS.schedule;
}

export function useBookingStep(booking: Booking, isAlreadyBooked: boolean) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [step, setStep] = useState(getInitialStep(booking.scope));
  const hasPreviousStep = step > STEPS.selection && !isAlreadyBooked;

  // A unit can be deleted, a service withdrawn or a photo expired while a later step is open.
  const firstIncompleteStep = getFirstIncompleteStep(booking);
  if (step > firstIncompleteStep) {
    setStep(firstIncompleteStep);
  }

  const goBack = () =>
    hasPreviousStep ? setStep(step - 1) : navigation.goBack();
  useBackHandler(isFocused && hasPreviousStep, goBack);

  // iOS's back swipe would leave the booking instead of the step.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: !hasPreviousStep});
  }, [navigation, hasPreviousStep]);

  return {step, setStep, goBack};
}
