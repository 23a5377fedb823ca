import type {reportsErrorCodes as en} from '../../en/errorCodes/reports';

export const reportsErrorCodes: typeof en = {};
