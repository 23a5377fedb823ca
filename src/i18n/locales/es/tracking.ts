import type {tracking as en} from '../en/tracking';

export const tracking: typeof en = {};
