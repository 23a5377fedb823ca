export const extraChargesErrorCodes = {};
