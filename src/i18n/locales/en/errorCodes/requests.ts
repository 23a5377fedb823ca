export const requestsErrorCodes = {
  follow_up_not_allowed:
    'A follow-up needs a completed job at the same property, and each job can have only one.',
  invalid_image: 'We could not read that photo. Please choose another.',
  invalid_transition:
    'The status of this request has changed, so that is no longer possible.',
  not_rateable: 'A job can be rated only once, after it is done.',
  not_reschedulable: 'It is too late to reschedule this visit in the app.',
  not_sharing_location:
    'Your location can be shared only while you are on the way to a job.',
  photo_unavailable:
    'A photo is no longer available. Remove your photos and add them again.',
  price_changed:
    'The price has changed. Check the new total, then confirm again.',
  service_unavailable:
    'This service is no longer offered. Please choose another.',
  too_many_unpaid_requests:
    'Three requests are already awaiting payment. Pay for one before booking another.',
  upload_limit:
    'You have uploaded too many photos today. Continue without this one, or try again tomorrow.',
};
