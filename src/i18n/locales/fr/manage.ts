import type {manage as en} from '../en/manage';

export const manage: typeof en = {};
