import type {properties as en} from '../en/properties';

export const properties: typeof en = {};
