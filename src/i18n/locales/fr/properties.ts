import type {properties as en} from '../en/properties';

export const properties: typeof en = {
  title: 'Adresses',
  addProperty: 'Ajouter une adresse',
  addUnit: 'Ajouter un appareil',
  bookService: 'Réserver un service',
  noUnits: 'Aucun appareil',
  dueUnits_one: '{{count}} appareil à entretenir',
  dueUnits_other: '{{count}} appareils à entretenir',
  empty: {
    title: 'Ajoutez une adresse pour commencer',
    message:
      'Enregistrez votre adresse et vos appareils une seule fois. Ensuite, chaque réservation se fait en quelques gestes.',
    officeMessage:
      'Enregistrez l’adresse et les appareils de ce client, puis réservez pour lui.',
  },
  detail: {
    title: 'Adresse',
    units: 'Appareils',
    noUnitsMessage:
      'Ajoutez ici chaque climatiseur, pour que le technicien sache quoi apporter.',
    siteContact: 'Contact sur place : {{contact}}',
  },
  property: {
    newTitle: 'Nouvelle adresse',
    editTitle: 'Modifier l’adresse',
    label: 'Nom du lieu',
    labelPlaceholder: 'Maison, Bureau…',
    address: 'Adresse',
    addressPlaceholder: 'Appartement, bâtiment, rue et quartier',
    accessNotes: 'Consignes d’accès',
    accessNotesPlaceholder: 'Étage, digicode, stationnement…',
    siteContact: 'Contact sur place',
    siteContactHint:
      'Si une autre personne ouvre la porte, un locataire par exemple, le technicien l’appellera.',
    contactName: 'Nom du contact',
    contactPhone: 'Téléphone du contact',
    contactPhoneRequired:
      'Ajoutez un numéro pour que le technicien puisse l’appeler',
    saved: 'Adresse enregistrée',
    delete: 'Supprimer l’adresse',
    deleteMessage:
      'Ses appareils seront aussi supprimés. Les demandes passées restent dans l’historique.',
    deleted: 'Adresse supprimée',
  },
  deleteTitle: 'Supprimer « {{label}} » ?',
  pin: {
    label: 'Repère sur la carte',
    map: 'Carte',
    unsetHint: 'Touchez la carte là où le technicien doit arriver.',
    setHint:
      'Repère placé. Pour le déplacer, faites-le glisser ou touchez la carte.',
    required: 'Touchez la carte pour placer le repère',
    useLocation: 'Utiliser ma position',
    denied: 'Position non autorisée. Touchez la carte.',
    unavailable: 'Votre position est introuvable. Touchez plutôt la carte.',
    missing: 'Le repère n’est pas encore placé',
  },
  unit: {
    title: 'Appareil',
    newTitle: 'Nouvel appareil',
    editTitle: 'Modifier l’appareil',
    roomLabel: 'Emplacement dans le bâtiment',
    roomLabelPlaceholder: 'Salon, Chambre…',
    brand: 'Marque',
    brandPlaceholder: 'Daikin, LG, Mitsubishi…',
    type: 'Type',
    capacity: 'Puissance',
    capacitySuffix: 'TR',
    capacityValue: '{{tons}} TR',
    capacityHint: 'Tonnes de réfrigération, selon l’étiquette de l’appareil',
    capacityInvalid: 'Saisissez des tonnes : {{example}} pour 18 000 BTU',
    notes: 'Notes',
    notesPlaceholder: 'Modèle, âge, emplacement de l’unité extérieure…',
    lastServiced: 'Dernier entretien le {{date}}',
    neverServiced: 'Pas encore entretenu par nos soins',
    due: 'À entretenir',
    history: 'Historique des interventions',
    noHistoryTitle: 'Aucune visite',
    noHistoryMessage:
      'Chaque visite pour cet appareil apparaîtra ici, avec les notes du technicien.',
    saved: 'Appareil enregistré',
    delete: 'Supprimer l’appareil',
    deleteMessage:
      'Il ne pourra plus faire l’objet d’une demande. Les demandes passées restent dans l’historique.',
    deleted: 'Appareil supprimé',
  },
  unitTypes: {
    split: 'Split',
    window: 'Fenêtre',
    cassette: 'Cassette',
    ducted: 'Gainable',
    central: 'Centralisé',
    other: 'Autre',
  },
  checklist: {
    title: 'Choisir les appareils',
    showAll: 'Les {{total}} appareils',
    selected_one: '{{count}} sélectionné',
    selected_other: '{{count}} sélectionnés',
    selectAll: 'Tout sélectionner',
  },
};
