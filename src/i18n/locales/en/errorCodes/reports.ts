export const reportsErrorCodes = {};
