import type {serviceTypes as en} from '../en/serviceTypes';

export const serviceTypes: typeof en = {};
