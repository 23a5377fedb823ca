import type {errors as en} from '../en/errors';
import {accountDeletionErrorCodes} from './errorCodes/accountDeletion';
import {contractsErrorCodes} from './errorCodes/contracts';
import {customersErrorCodes} from './errorCodes/customers';
import {dispatchErrorCodes} from './errorCodes/dispatch';
import {extraChargesErrorCodes} from './errorCodes/extraCharges';
import {paymentsErrorCodes} from './errorCodes/payments';
import {propertiesErrorCodes} from './errorCodes/properties';
import {requestsErrorCodes} from './errorCodes/requests';
import {slotsErrorCodes} from './errorCodes/slots';

export const errors: typeof en = {
  network: 'Connexion impossible. Vérifiez votre réseau et réessayez.',
  timeout: 'Cela prend trop de temps. Veuillez réessayer.',
  codes: {
    ...accountDeletionErrorCodes,
    ...contractsErrorCodes,
    ...customersErrorCodes,
    ...dispatchErrorCodes,
    ...extraChargesErrorCodes,
    ...paymentsErrorCodes,
    ...propertiesErrorCodes,
    ...requestsErrorCodes,
    ...slotsErrorCodes,
    conflict:
      'Ces informations viennent de changer. Vérifiez-les et réessayez.',
    engineer_has_open_jobs:
      'Ce technicien a encore des interventions ouvertes. Réattribuez-les d’abord.',
    forbidden: 'Votre compte n’a pas accès à cet élément.',
    idempotency_key_reused:
      'Votre tentative précédente a déjà abouti. Vérifiez-la avant de recommencer.',
    internal_error: 'Un problème est survenu. Veuillez réessayer.',
    invalid_identity_token:
      'Nous n’avons pas pu vérifier votre connexion. Veuillez réessayer.',
    invalid_input:
      'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
    last_manager:
      'C’est le seul responsable. Nommez d’abord un autre responsable.',
    not_found: 'Cet élément est introuvable. Il a peut-être été supprimé.',
    payload_too_large:
      'L’envoi est trop volumineux. Les photos sont limitées à 5 Mo.',
    rate_limited: 'Trop de tentatives. Patientez un peu avant de réessayer.',
    service_type_built_in:
      'Ce service est intégré et ne peut pas être modifié.',
    unauthorized: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    unavailable:
      'Coolside est indisponible pour le moment. Réessayez dans un instant.',
    user_has_no_account:
      'Cette personne doit se connecter à l’application avant de recevoir un rôle.',
  },
};
