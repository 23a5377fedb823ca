import type {serviceTypes as en} from '../en/serviceTypes';

export const serviceTypes: typeof en = {
  builtIn: {
    contract_visit: 'Visite sous contrat',
    follow_up: 'Visite de suivi',
    pay_on_site: 'Paiement sur place',
  },
  pricePerUnit: '{{price}} par appareil',
  list: {
    title: 'Services et tarifs',
    add: 'Ajouter un service',
    offered: 'Proposés aux clients',
    hidden: 'Masqués',
    visitCharge: '{{price}} de déplacement',
    noVisitCharge: 'Déplacement offert',
    builtInNote:
      'Les visites sous contrat et de suivi sont intégrées, et toujours gratuites.',
    emptyTitle: 'Ajoutez votre premier service',
    emptyMessage:
      'Les clients choisissent un service et voient son prix avant de réserver.',
  },
  form: {
    newTitle: 'Nouveau service',
    editTitle: 'Modifier le service',
    name: 'Nom',
    namePlaceholder: 'Dépannage de climatiseur',
    basePrice: 'Prix par appareil',
    basePriceHint: 'Taxes comprises',
    visitCharge: 'Frais de déplacement',
    visitChargeHint:
      'Ajoutés une fois par demande. Saisissez 0 s’il n’y en a pas.',
    drawing: 'Illustration',
    active: 'Proposer aux clients',
    activeHint: 'Désactivez pour le masquer dans les nouvelles demandes',
    priceNote: 'Les demandes déjà réservées conservent leur prix.',
    saved: 'Service enregistré',
  },
  drawings: {
    repair: 'Dépannage',
    clean: 'Nettoyage',
    gas: 'Gaz',
    install: 'Installation',
    inspect: 'Contrôle',
    contract: 'Entretien',
  },
};
