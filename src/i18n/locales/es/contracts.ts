import type {contracts as en} from '../en/contracts';

export const contracts: typeof en = {};
