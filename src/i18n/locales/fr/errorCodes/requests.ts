import type {requestsErrorCodes as en} from '../../en/errorCodes/requests';

export const requestsErrorCodes: typeof en = {
  follow_up_not_allowed:
    'Une visite de suivi nécessite une intervention terminée à la même adresse, et une seule est possible par intervention.',
  invalid_image: 'Cette photo est illisible. Choisissez-en une autre.',
  invalid_transition:
    'Le statut de cette demande a changé, cette action n’est donc plus possible.',
  not_rateable:
    'Une intervention ne peut être notée qu’une fois, après sa réalisation.',
  not_reschedulable:
    'Il est trop tard pour reporter cette visite dans l’application.',
  not_sharing_location:
    'Votre position ne peut être partagée que lorsque vous êtes en route.',
  photo_unavailable:
    'Une photo n’est plus disponible. Retirez vos photos et ajoutez-les à nouveau.',
  price_changed:
    'Le prix a changé. Vérifiez le nouveau total, puis confirmez à nouveau.',
  service_unavailable: 'Ce service n’est plus proposé. Choisissez-en un autre.',
  too_many_unpaid_requests:
    'Trois demandes sont déjà à payer. Réglez-en une avant de réserver à nouveau.',
  upload_limit:
    'Vous avez envoyé trop de photos aujourd’hui. Continuez sans celle-ci ou réessayez demain.',
};
