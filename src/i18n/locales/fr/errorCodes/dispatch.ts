import type {dispatchErrorCodes as en} from '../../en/errorCodes/dispatch';

export const dispatchErrorCodes: typeof en = {
  engineer_off:
    'Ce technicien est absent ce jour-là. Choisissez un autre technicien ou une autre date.',
  not_an_engineer:
    'Cette personne n’est plus technicien. Choisissez quelqu’un d’autre.',
  not_reassignable:
    'Seule une intervention attribuée et encore ouverte peut être réattribuée.',
  time_off_in_past:
    'Ce jour est déjà passé. Choisissez aujourd’hui ou un jour à venir.',
};
