import type {extraChargesErrorCodes as en} from '../../en/errorCodes/extraCharges';

export const extraChargesErrorCodes: typeof en = {};
