import type {extraCharges as en} from '../en/extraCharges';

export const extraCharges: typeof en = {};
