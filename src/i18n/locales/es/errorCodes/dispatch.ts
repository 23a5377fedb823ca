import type {dispatchErrorCodes as en} from '../../en/errorCodes/dispatch';

export const dispatchErrorCodes: typeof en = {
  engineer_off:
    'Este técnico no trabaja ese día. Elige otro técnico u otra fecha.',
  not_an_engineer: 'Esta persona ya no es técnico. Elige a otra.',
  not_reassignable:
    'Solo se puede reasignar un trabajo asignado que siga abierto.',
  time_off_in_past: 'Ese día ya pasó. Elige hoy o un día posterior.',
};
