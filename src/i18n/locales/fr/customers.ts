import type {customers as en} from '../en/customers';

export const customers: typeof en = {
  unnamed: 'Pas encore de nom',
  noApp: 'Sans appli',
  list: {
    titles: {
      browse: 'Clients',
      search: 'Trouver un client ou une demande',
      booking: 'Qui appelle ?',
      contract: 'Pour qui est le contrat ?',
    },
    search: 'Nom, téléphone ou référence',
    openRequest: 'Ouvrir {{reference}}',
    empty: {
      title: 'Pas encore de client',
      message:
        'Les clients apparaissent ici dès leur connexion à l’application. Ajoutez ceux qui téléphonent.',
    },
    noMatches: {
      title: 'Aucun client trouvé',
      message:
        'Vérifiez l’orthographe ou le numéro, ou ajoutez un nouveau client.',
    },
  },
  form: {
    newTitle: 'Nouveau client',
    editTitle: 'Modifier le client',
    name: 'Nom complet',
    phone: 'Numéro de téléphone',
    language: 'Langue',
    languageHint: 'Pour ses messages et ses reçus',
    duplicateTitle: 'Ce numéro est déjà enregistré',
    duplicateMessage:
      'S’il s’agit de la même personne, utilisez sa fiche pour garder un seul historique.',
    saveAnyway: 'Enregistrer quand même',
    saved: 'Client enregistré',
  },
  detail: {
    title: 'Client',
    message: 'Message',
    book: 'Nouvelle demande',
    properties: 'Adresses',
    addProperty: 'Ajouter une adresse',
    noProperties: 'Pas encore d’adresse',
    contracts: 'Contrats',
    addContract: 'Ajouter un contrat',
    noContracts: 'Pas encore de contrat',
    history: 'Historique',
    noHistory: 'Pas encore de demande',
  },
  deletion: {
    action: 'Demander la suppression des données',
    title: 'Demander la suppression des données ?',
    message:
      'La session de {{name}} sera fermée et aucune réservation ne sera plus possible. Rien n’est effacé avant le traitement de la demande de suppression.',
    confirm: 'Demander la suppression',
    queued: 'Ajouté aux demandes de suppression',
    requested: 'Suppression demandée',
    readOnly: 'ni réservation ni modification',
  },
  linkCode: {
    title: 'Pas encore sur l’application',
    explanation:
      'Un code de liaison transfère cette fiche vers le compte du client.',
    send: 'Envoyer un code par SMS',
    sendAgain: 'Renvoyer le code',
    code: 'Code {{code}}',
    validity:
      'Valable une fois, jusqu’au {{date}}. Ne l’envoyez qu’au numéro de ce client.',
    sms: '{{firm}} : pour voir vos réservations dans l’application Coolside, connectez-vous, ouvrez Compte et saisissez le code {{code}}. Il est valable une fois, pendant 7 jours. Ne le partagez pas.',
  },
  link: {
    title: 'Lier mes réservations',
    heading: 'Vous avez réservé par téléphone ?',
    explanation:
      'Saisissez le code reçu par SMS. Vos adresses, visites et contrats apparaîtront dans ce compte.',
    code: 'Code de liaison',
    invalidLength: 'Saisissez les 8 lettres et chiffres de notre message',
    callOffice: 'Pas de code ? Appelez-nous',
    submit: 'Lier mes réservations',
    success: 'Vos réservations sont maintenant dans ce compte',
  },
};
