export const extraChargesErrorCodes = {
  charge_approved:
    'You have already approved this work. Ask your engineer or the office to withdraw it.',
  job_not_in_progress:
    'Extra work can be added only while the job is in progress.',
  too_many_charges:
    'This job has as many extra charges as it can take. Ask the office to book a follow-up.',
};
