import type {slots as en} from '../en/slots';

export const slots: typeof en = {};
